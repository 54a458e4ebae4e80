/** React Native for Web selects a moment after the focus, which would take in, or miss, a digit typed at once. */
export const SYSTEM_SELECTS_ON_FOCUS = false;

export const selectAll = (field: HTMLInputElement): void => field.select();
