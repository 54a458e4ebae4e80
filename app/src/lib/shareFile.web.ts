import type { TextFile } from './shareFile.types';

let lastUrl = '';

export const discardSharedFiles = (): void => URL.revokeObjectURL(lastUrl);

/** A download. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  discardSharedFiles();
  lastUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
}
