import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const readPicked = ({ uri }: DocumentPickerAsset): Promise<string> => new File(uri).text();

/** The picker hands over a copy in the cache, which would leave health data outside the encrypted store. */
export function discardPicked({ uri }: DocumentPickerAsset): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
