import { MAX_IMPORT_BYTES } from '@metabolic/core/schemas/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { discardPicked, readPicked } from './pickedCopy';

export type PickedFile = { name: string } & ({ text: string } | { problem: 'tooLarge' | 'unreadable' });

/** Undefined if the member cancels. Any file is offered: phones give a CSV many types, and its content decides. */
export async function pickTextFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  const { name, size = 0 } = asset;
  try {
    return size > MAX_IMPORT_BYTES ? { name, problem: 'tooLarge' } : { name, text: await readPicked(asset) };
  } catch {
    return { name, problem: 'unreadable' };
  } finally {
    discardPicked(asset);
  }
}
