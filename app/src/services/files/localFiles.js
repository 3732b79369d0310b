import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { FILE_EXTENSIONS } from '#rules/files';

// In the documents folder, since iOS purges the cache. Addresses are never stored, since an update moves the folder.
const folderOf = (prefix) => new Directory(Paths.document, prefix, 'files');
const fileOf = (prefix, name, mime) => new File(folderOf(prefix), `${name}.${FILE_EXTENSIONS[mime]}`);

// Where the pickers, the resizer and sharing leave their own copies, in the cache folder.
const TEMPORARY_FOLDERS = ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'shared'];

/** Files on this device, by user `prefix` and name. */
export const localFiles = {
  readBytes: (uri) => new File(uri).bytes(),

  /** `{ uri, mime, size, formPart }`, or null. */
  async find(prefix, name) {
    const mime = Object.keys(FILE_EXTENSIONS).find((type) => fileOf(prefix, name, type).exists);
    if (!mime) return null;
    const { uri, size } = fileOf(prefix, name, mime);
    return { uri, mime, size, formPart: { uri, name, type: mime } };
  },

  /** A file gets its name only when it is whole. */
  async write(prefix, name, mime, bytes) {
    const folder = folderOf(prefix);
    folder.create({ intermediates: true, idempotent: true });
    // Licenses and medical cards stay out of iCloud. Android's backup is off for the whole app.
    if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder.uri.replace('file://', ''));
    const partial = new File(folder, `${name}.partial`);
    partial.write(bytes);
    // With no pause after the write, two downloads of one file cannot take each other's partial copy.
    partial.moveSync(fileOf(prefix, name, mime), { overwrite: true });
  },

  /** Removes each file for which `isUnwanted(name, savedAtMs)` holds. */
  async removeWhere(prefix, isUnwanted) {
    if (!folderOf(prefix).exists) return;
    for (const file of folderOf(prefix).list()) {
      if (isUnwanted(file.name.replace(/\.\w+$/, ''), file.lastModified)) file.delete();
    }
  },

  removeTemporary() {
    const folders = TEMPORARY_FOLDERS.map((name) => new Directory(Paths.cache, name));
    folders.filter(({ exists }) => exists).forEach((folder) => folder.delete());
  },
};
