import type { TextInput } from 'react-native';

/** iOS skips `selectTextOnFocus` when `autoFocus` gave the focus, so a phone needs both that and `selectAll`. */
export const SYSTEM_SELECTS_ON_FOCUS = true;

export const selectAll = (field: TextInput, text: string): void => field.setSelection(0, text.length);
