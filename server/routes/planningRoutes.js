import { versionBody } from '#rules/schemas/fields';
import { placeQuery } from '#rules/schemas/planningSchemas';
import { newTripSchema, tripEditSchema } from '#rules/schemas/tripSchemas';
import { searchPlaces, showPlan } from '../controllers/planningController.js';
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
  {
    route: 'GET /trips/:id/plan',
    summary: "Estimate a trip's arrivals within legal hours",
    access: 'member',
    run: showPlan,
  },
  {
    route: 'GET /places',
    summary: 'Find US places by city or ZIP code',
    access: 'member',
    query: placeQuery,
    ownTransactions: true,
    run: searchPlaces,
  },
];
