import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { FILE_EXTENSIONS } from '#rules/files';
import { Refusal } from '#rules/Refusal';
import { findVisibleFile } from '../services/files/fileAccess.js';
import { pathOf } from '../services/files/fileFolder.js';
import { LINK_SECONDS, readGrant, signedPath } from '../services/files/fileLinks.js';
import { storeUpload, sweepFiles } from '../services/files/fileStorage.js';
import { FileReply } from '../utils/FileReply.js';
import { found } from '../utils/guards.js';

const describe = ({ id, mime, pages, bytes }) => ({ storage_key: id, mime, pages, bytes });

export async function acceptUpload(context) {
  await sweepFiles(context);
  return describe(await storeUpload(context, context.body.id ?? randomUUID(), context.file.buffer));
}

export async function linkToFile({ db, member, params, origin, services }) {
  const file = found(await findVisibleFile(db, member, params.key));
  const link = (grant) => `${origin}${signedPath(services.secret, { stored_as: file.stored_as, ...grant })}`;
  return {
    ...describe(file),
    url: link({ mime: file.mime }),
    thumbnail_url: link({ mime: 'image/jpeg', thumbnail: true }),
    expires_in: LINK_SECONDS,
  };
}

export async function downloadFile({ query, services }) {
  const { stored_as, mime, thumbnail } = readGrant(services.secret, query.token);
  const bytes = await readFile(pathOf(services.settings.dataDir, stored_as, { thumbnail })).catch((error) => {
    throw error.code === 'ENOENT' ? new Refusal('not_found') : error;
  });
  return new FileReply(`document.${FILE_EXTENSIONS[mime]}`, bytes);
}
