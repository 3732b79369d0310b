import { correctionSchema, tapSchema, tripListQuery, undoSchema } from '#rules/schemas/trackingSchemas';
import { arriveAtStop, correctStopTimes, departFromStop, undoStopTap } from '../controllers/trackingController.js';
import { showTrip, showTripHistory, showTrips } from '../controllers/tripListController.js';

export const trackingRoutes = [
  {
    route: 'GET /trips',
    summary: 'List trips, latest pickup first',
    access: 'member',
    query: tripListQuery,
    run: showTrips,
  },
  { route: 'GET /trips/:id', summary: 'Get a trip', access: 'member', run: showTrip },
  { route: 'GET /trips/:id/history', summary: 'Who changed what on a trip', access: 'member', run: showTripHistory },
  {
    route: 'POST /stops/:id/arrive',
    summary: 'Record an arrival',
    access: 'member',
    body: tapSchema,
    run: arriveAtStop,
  },
  {
    route: 'POST /stops/:id/depart',
    summary: 'Record a departure',
    access: 'member',
    body: tapSchema,
    run: departFromStop,
  },
  {
    route: 'POST /stops/:id/undo',
    summary: "Undo a trip's latest tap",
    access: 'member',
    body: undoSchema,
    run: undoStopTap,
  },
  {
    route: 'PATCH /stops/:id',
    summary: 'Correct recorded times',
    access: 'member',
    body: correctionSchema,
    run: correctStopTimes,
  },
];
