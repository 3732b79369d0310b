import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareBytes({ bytes, filename, mime }) {
  const folder = new Directory(Paths.cache, 'shared');
  // The app that receives a file may read it later, so it is erased only by the next share.
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, filename);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: filename });
}
