import * as z from 'zod';
import { documentEditSchema, documentListQuery, newDocumentSchema, storageKey } from '#rules/schemas/documentSchemas';
import { createFields, pageQuery } from '#rules/schemas/fields';
import {
  changeDocument,
  createDocument,
  deleteDocument,
  showDocument,
  showDocuments,
} from '../controllers/documentController.js';
import { showExpirations } from '../controllers/expirationController.js';
import { downloadFile, linkToFile, acceptUpload } from '../controllers/fileController.js';
import { receiveFile } from '../middleware/receiveFile.js';

export const documentRoutes = [
  {
    route: 'POST /files',
    summary: 'Upload a JPEG, PNG, HEIC or PDF; an id becomes its storage key',
    access: 'member',
    ownTransactions: true,
    receive: receiveFile,
    body: z.object(createFields),
    status: 201,
    run: acceptUpload,
  },
  {
    route: 'GET /files/:key',
    summary: 'Get short-lived links to a file and its thumbnail',
    access: 'member',
    params: z.object({ key: storageKey }),
    run: linkToFile,
  },
  {
    route: 'GET /downloads',
    summary: 'Follow a signed link',
    access: 'public',
    ownTransactions: true,
    query: z.object({ token: z.string().default('') }),
    run: downloadFile,
  },
  {
    route: 'GET /documents',
    summary: 'List documents, newest first',
    access: 'member',
    query: documentListQuery,
    run: showDocuments,
  },
  {
    route: 'POST /documents',
    summary: 'Make a document of uploaded pages',
    access: 'member',
    ownTransactions: true,
    body: newDocumentSchema,
    status: 201,
    run: createDocument,
  },
  { route: 'GET /documents/:id', summary: 'Get a document', access: 'member', run: showDocument },
  {
    route: 'PATCH /documents/:id',
    summary: "Replace a document's pages, or change its details",
    access: 'member',
    ownTransactions: true,
    body: documentEditSchema,
    run: changeDocument,
  },
  {
    route: 'DELETE /documents/:id',
    summary: 'Delete a document',
    access: 'member',
    ownTransactions: true,
    run: deleteDocument,
  },
  {
    route: 'GET /expirations',
    summary: 'List expiry dates, soonest first',
    access: 'member',
    query: pageQuery,
    run: showExpirations,
  },
];
