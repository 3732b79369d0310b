import { versionBody } from '#rules/schemas/fields';
import { newTripSchema, tripEditSchema } from '#rules/schemas/tripSchemas';
import { callOffTrip, changeTrip, createTrip } from '../controllers/tripController.js';

export const planningRoutes = [
  {
    route: 'POST /trips',
    summary: 'Create a trip',
    access: 'office',
    body: newTripSchema,
    status: 201,
    run: createTrip,
  },
  {
    route: 'PATCH /trips/:id',
    summary: 'Edit or assign a trip',
    access: 'office',
    body: tripEditSchema,
    run: changeTrip,
  },
  { route: 'POST /trips/:id/cancel', summary: 'Cancel a trip', access: 'office', body: versionBody, run: callOffTrip },
];
