import { sendFile } from '../services/files/fileTransfer';
import { client } from './client';

/** Runs a request that changes items or recurring items, and refetches what shows them without waiting for the socket. */
export async function changeLedger(request) {
  await request(client.workspace.api);
  client.queries.invalidateQueries({ predicate: ({ meta }) => Boolean(meta?.topics?.includes('ledger')) });
}

/** Uploads the item's receipt, if it has one, and then saves the item. */
export async function saveWithReceipt(method, path, item) {
  if (item.receipt_key) await sendFile(client.workspace, item.receipt_key);
  await changeLedger((api) => api[method](path, item));
}
