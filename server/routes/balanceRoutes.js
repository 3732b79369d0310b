import { pageQuery } from '#rules/schemas/fields';
import { movementsQuery, yearQuery } from '#rules/schemas/settlementSchemas';
import { showAllBalances, showBalances, showMovements, showYearSummary } from '../controllers/balanceController.js';

export const balanceRoutes = [
  {
    route: 'GET /balances',
    summary: "Every driver's balances, by name",
    access: 'office',
    query: pageQuery,
    run: showAllBalances,
  },
  {
    route: 'GET /members/:id/balances',
    summary: "A driver's escrow, carried balance and unpaid earnings",
    access: 'member',
    run: showBalances,
  },
  {
    route: 'GET /members/:id/movements',
    summary: 'The movements of an escrow or carried balance',
    access: 'member',
    query: movementsQuery,
    run: showMovements,
  },
  {
    route: 'GET /members/:id/year-summary',
    summary: "A driver's totals for a year, by kind",
    access: 'member',
    query: yearQuery,
    run: showYearSummary,
  },
];
