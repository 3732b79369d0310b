import { versionBody } from '#rules/schemas/fields';
import {
  candidatesQuery,
  disputeSchema,
  driverQuery,
  newSettlementSchema,
  paymentSchema,
  periodSchema,
  replySchema,
  selectionPaymentSchema,
  selectionSchema,
  settlementEditSchema,
  settlementListQuery,
} from '#rules/schemas/settlementSchemas';
import { showCandidates } from '../controllers/candidateController.js';
import { runPay } from '../controllers/payRunController.js';
import { changeSettlement, createSettlement, removeSettlement } from '../controllers/settlementController.js';
import { showSettlement, showSettlements, showWeeklyNet } from '../controllers/settlementListController.js';
import { actOnSelection, actOnSettlement } from '../controllers/settlementStatusController.js';
import { balanceRoutes } from './balanceRoutes.js';
import { itemRoutes } from './itemRoutes.js';

// Who may take each action depends on the settlement, so rules/settlementStatus.js decides it.
const actionRoute = (action, summary, body) => ({
  route: `POST /settlements/:id/${action.replace('_', '-')}`,
  summary,
  access: 'member',
  body,
  run: actOnSettlement(action),
});

const selectionRoute = (action, summary, access, body) => ({
  route: `POST /settlements/${action}`,
  summary,
  access,
  body,
  ownTransactions: true,
  run: actOnSelection(action),
});

export const settlementRoutes = [
  {
    route: 'GET /settlements',
    summary: 'List settlements, latest period first',
    access: 'member',
    query: settlementListQuery,
    run: showSettlements,
  },
  {
    route: 'GET /settlements/candidates',
    summary: "What a driver's settlement for a period can hold",
    access: 'office',
    query: candidatesQuery,
    run: showCandidates,
  },
  {
    route: 'GET /settlements/weekly-net',
    summary: 'Net by pay week',
    access: 'member',
    query: driverQuery,
    run: showWeeklyNet,
  },
  { route: 'GET /settlements/:id', summary: 'Get a settlement', access: 'member', run: showSettlement },
  {
    route: 'POST /settlements',
    summary: 'Draft a settlement',
    access: 'office',
    body: newSettlementSchema,
    status: 201,
    run: createSettlement,
  },
  {
    route: 'PATCH /settlements/:id',
    summary: 'Edit a draft, or revise an issued or disputed settlement',
    access: 'office',
    body: settlementEditSchema,
    run: changeSettlement,
  },
  { route: 'DELETE /settlements/:id', summary: 'Delete a draft', access: 'office', run: removeSettlement },
  {
    route: 'POST /settlements/:id/reply',
    summary: 'Answer a dispute without changing a line',
    access: 'office',
    body: replySchema,
    run: changeSettlement,
  },
  actionRoute('issue', 'Show a draft to its driver', versionBody),
  actionRoute('dispute', 'Dispute your settlement', disputeSchema),
  actionRoute('approve', 'Approve a settlement', versionBody),
  actionRoute('pay', 'Mark a settlement paid', paymentSchema),
  actionRoute('pay_self', "Issue, approve and pay an owner-operator's own settlement", paymentSchema),
  selectionRoute('issue', 'Issue several settlements', 'office', selectionSchema),
  selectionRoute('approve', 'Approve several settlements', 'admin', selectionSchema),
  selectionRoute('pay', 'Mark several settlements paid', 'admin', selectionPaymentSchema),
  {
    route: 'POST /pay-runs',
    summary: 'Draft a period for every driver who has anything waiting',
    access: 'office',
    body: periodSchema,
    status: 201,
    ownTransactions: true,
    run: runPay,
  },
  ...itemRoutes,
  ...balanceRoutes,
];
