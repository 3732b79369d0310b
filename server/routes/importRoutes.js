import { pageQuery } from '#rules/schemas/fields';
import { chargedKindsSchema, importSchema } from '#rules/schemas/importSchemas';
import {
  importFile,
  pastImports,
  setChargedKinds,
  showChargedKinds,
  showProgress,
  undoImport,
} from '../controllers/importController.js';
import { receiveFile } from '../middleware/receiveFile.js';

export const importRoutes = [
  {
    route: 'POST /imports',
    summary: 'Preview a fuel-card or toll file, or with `commit` save its charges',
    access: 'office',
    ownTransactions: true,
    receive: receiveFile,
    body: importSchema,
    run: importFile,
  },
  {
    route: 'GET /imports',
    summary: 'List imports, newest first',
    access: 'office',
    query: pageQuery,
    run: pastImports,
  },
  {
    route: 'GET /imports/:id/progress',
    summary: 'How far the saving of an import has come',
    access: 'office',
    run: showProgress,
  },
  { route: 'DELETE /imports/:id', summary: 'Undo an import', access: 'office', ownTransactions: true, run: undoImport },
  {
    route: 'GET /members/:id/charged-kinds',
    summary: 'The imported kinds that a driver pays for',
    access: 'office',
    run: showChargedKinds,
  },
  {
    route: 'PUT /members/:id/charged-kinds',
    summary: 'Set the imported kinds that a driver pays for',
    access: 'admin',
    body: chargedKindsSchema,
    run: setChargedKinds,
  },
];
