import { invalidFields } from '#rules/Refusal';
import { isOffice } from '#rules/roles';
import { holdFile, isFileOf } from '../../models/fileModel.js';
import { isAttachedInChat } from '../../models/messageModel.js';

/** The file, if the member uploaded it or may see a document, message or item that holds it. Otherwise null. */
export async function findVisibleFile(db, member, key) {
  const file = await holdFile(db, key);
  if (!file) return null;
  const isVisible =
    isOffice(member) ||
    file.uploaded_by === member.id ||
    (await isFileOf(db, key, member.id)) ||
    (await isAttachedInChat(db, member, key));
  return isVisible ? file : null;
}

/**
 * Call this in the transaction that stores a key from a client: attaching a file shows it to others, and to the
 * member who attaches it. Returns the file's row, with its `mime` and `pages`.
 */
export async function attachableFile(db, member, key, field) {
  const file = await findVisibleFile(db, member, key);
  if (!file) throw invalidFields({ [field]: 'That file is not available. Upload it again.' });
  return file;
}
