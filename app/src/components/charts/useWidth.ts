import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Dimensions, type View, type ViewProps } from 'react-native';
import { COLUMN_WIDTH } from '@/layouts/Column.layout';

/** The column's and the card's, on both sides. */
const PADDINGS = 4 * 16;

type Measuring = Pick<ViewProps, 'onLayout'> & { ref: RefObject<View | null> };

const cardWidth = (): number => Math.round(Math.min(Dimensions.get('window').width, COLUMN_WIDTH)) - PADDINGS;

/**
 * The width of the view that gets these props, read before painting. Most charts fill a card, so it starts as a
 * card's and they are drawn only once.
 */
export function useWidth(): [number, Measuring] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(cardWidth);
  // A hidden screen measures 0 in a browser; keeping the width saves drawing the chart again on return.
  function take(measured = 0): void {
    if (measured > 0) setWidth(Math.round(measured));
  }
  useLayoutEffect(() => take(ref.current?.getBoundingClientRect?.().width), []);
  return [width, { ref, onLayout: ({ nativeEvent }) => take(nativeEvent.layout.width) }];
}
