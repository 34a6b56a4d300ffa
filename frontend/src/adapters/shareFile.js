import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The file stays in the cache, because Android's receiving app may read it after the sheet closes. */
export async function shareFile({ name, mimeType, text }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
