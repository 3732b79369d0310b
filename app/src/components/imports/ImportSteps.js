import { View } from 'react-native';
import { tw } from '../../styles/theme';
import StepDiscs from '../common/StepDiscs';

const STEPS = {
  file: { label: 'Choose the file', icon: 'file-upload-outline' },
  columns: { label: 'Columns', icon: 'table-column' },
  preview: { label: 'Check the charges', icon: 'format-list-checks' },
  saved: { label: 'Saved', icon: 'check' },
};

export default function ImportSteps({ step }) {
  return (
    <View style={tw`px-2 py-1`}>
      <StepDiscs steps={Object.values(STEPS)} current={Object.keys(STEPS).indexOf(step)} />
    </View>
  );
}
