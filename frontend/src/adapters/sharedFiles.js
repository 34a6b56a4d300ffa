import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getDirectory = () => new Directory(Paths.cache, 'shared');

/** The file stays in the cache, because Android's receiving app may read it after the sheet closes. */
export async function shareFile({ name, mimeType, text }) {
  const file = new File(getDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function removeSharedFiles() {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}
