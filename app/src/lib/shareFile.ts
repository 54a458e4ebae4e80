import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from './shareFile.types';

const IOS_TYPES = { 'text/csv': 'public.comma-separated-values-text', 'application/json': 'public.json' };

const folder = (): Directory => new Directory(Paths.cache, 'exports');

export function discardSharedFiles(): void {
  if (folder().exists) folder().delete();
}

/** Opens the share sheet. The file stays until the next export or sign-out, since the other app may read it late. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  discardSharedFiles();
  folder().create();
  const file = new File(folder(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: IOS_TYPES[mimeType] });
}
