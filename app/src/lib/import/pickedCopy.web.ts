import type { DocumentPickerAsset } from 'expo-document-picker';

export const readPicked = async ({ file }: DocumentPickerAsset): Promise<string> =>
  (await file?.text()) ?? '';

export const discardPicked = ({ uri }: DocumentPickerAsset): void => URL.revokeObjectURL(uri);
