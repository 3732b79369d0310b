import { sendFile } from '../services/files/fileTransfer';
import { client } from './client';
import { refetchTopics } from './queryRefresher';

/** Runs a request that changes items or recurring items, and refetches what shows them without waiting for the socket. */
export async function changeLedger(request) {
  await request(client.workspace.api);
  refetchTopics(client.queries, ['ledger']);
}

/** Uploads an item's receipt, if it has one, and then runs the request that saves the item. */
export async function saveWithReceipt({ receipt_key }, request) {
  if (receipt_key) await sendFile(client.workspace, receipt_key);
  await changeLedger(request);
}
