import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

export const DOUBLE_TAP_MS = 400;

/**
 * Covers its parent for a moment, so that the second tap of a double tap cannot hit what has just moved under the
 * finger. Put it last, and give it a new `key` to cover again.
 */
export function DoubleTapShield(): ReactNode {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  // React Native leaves out a view that draws nothing, unless told not to.
  return isUp && <View collapsable={false} className="absolute inset-0" />;
}
