import { periodExportSchema } from '#rules/schemas/statementSchemas';
import { downloadCsv, downloadPdf, downloadPeriod } from '../controllers/statementController.js';

export const statementRoutes = [
  {
    route: 'GET /settlements/:id/statement.pdf',
    summary: 'A settlement as a PDF statement',
    access: 'member',
    ownTransactions: true,
    run: downloadPdf,
  },
  {
    route: 'GET /settlements/:id/statement.csv',
    summary: "A settlement's lines as CSV",
    access: 'member',
    run: downloadCsv,
  },
  {
    route: 'GET /statements.csv',
    summary: 'The settlements whose periods end between two days, as CSV',
    access: 'member',
    ownTransactions: true,
    query: periodExportSchema,
    run: downloadPeriod,
  },
];
