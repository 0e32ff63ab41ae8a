import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './shared-file';

/** Offers a file in the system's share sheet. */
export async function shareFile({ name, mimeType, contents, encoding }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(contents, { encoding });
  await shareAsync(file.uri, { mimeType });
}
