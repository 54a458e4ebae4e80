import type { ScrollViewProps } from 'react-native';

// A browser minds its own keyboard, and `keyboardDismissMode` there would blur the field on any scroll.
export const LIST_SCROLLING: ScrollViewProps = { keyboardShouldPersistTaps: 'handled' };

export const useFormScrolling = (): ScrollViewProps => LIST_SCROLLING;
