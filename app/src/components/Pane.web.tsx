import { useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PaneProps } from './Pane.types';

/** A browser lays out nothing that `Activity` hides, and layout is most of what a switch costs there. */
export function Pane({ isShown, children }: PaneProps): ReactNode {
  const inSpareTime = useDeferredValue(children, null);
  const content = useRef<View>(null);
  useEffect(() => {
    // Measuring has the browser lay it out now, and it keeps the result.
    if (!isShown) content.current?.getBoundingClientRect();
  }, [isShown, inSpareTime]);
  return (
    <div aria-hidden={!isShown} style={{ contentVisibility: isShown ? 'visible' : 'hidden' }}>
      <View ref={content} className="gap-3">
        {isShown ? children : inSpareTime}
      </View>
    </div>
  );
}
