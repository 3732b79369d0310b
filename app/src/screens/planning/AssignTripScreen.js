import AssignmentForm from '../../components/assignment/AssignmentForm';
import { withRouteTrip } from '../../components/trips/withRouteTrip';

export default withRouteTrip(AssignmentForm);
