import { useRef, type RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';

/** Room for the field's box, and for its error below. */
const CLEARANCE = 44;

/** For results or messages beside a field: scrolling them puts the keyboard away. */
export const LIST_SCROLLING: ScrollViewProps = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
};

/**
 * For a form's scroll view, which the keyboard makes shorter. iOS would leave the focused field below its new edge.
 * `content` is the scroll view's only child.
 */
export function useFormScrolling(
  scroll: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  content: RefObject<View | null>,
): ScrollViewProps {
  const offset = useRef(0);
  const shownHeight = useRef(0);
  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent: { layout } }) => {
      const hasShrunk = layout.height < shownHeight.current;
      shownHeight.current = layout.height;
      if (!hasShrunk || !content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_x, top, _width, height) => {
          const y = Math.min(top, top + height + CLEARANCE - layout.height);
          if (y > offset.current) scroll.current?.scrollTo({ y, animated: false });
        },
        // The field is not in this form.
        () => {},
      );
    },
  };
}
