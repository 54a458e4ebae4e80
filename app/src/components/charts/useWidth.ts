import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

type Measuring = Pick<ViewProps, 'onLayout'> & { ref: RefObject<View | null> };

/** The width of the view that gets these props. It is first read before painting, so a chart is never a frame late. */
export function useWidth(): [number, Measuring] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  // A hidden screen measures 0 in a browser; keeping the width saves drawing the chart again on return.
  const take = (measured = 0): void => setWidth((known) => Math.round(measured) || known);
  useLayoutEffect(() => take(ref.current?.getBoundingClientRect?.().width), []);
  return [width, { ref, onLayout: ({ nativeEvent }) => take(nativeEvent.layout.width) }];
}
