import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

const GOING_BACK = ['GO_BACK', 'POP'];

/**
 * Makes the phone's back button and gesture step back inside the composer before they leave it.
 * Returns the way to store something once and then leave.
 */
export function useComposerExit(
  stepBack: (() => void) | undefined,
  dirty: boolean,
): (store: () => Promise<unknown>) => Promise<void> {
  const navigation = useNavigation();
  const leave = useLeaveGuard(dirty && !stepBack);
  const finishing = useRef(false);
  usePreventRemove(Boolean(stepBack), ({ data: { action } }) => {
    if (!finishing.current && GOING_BACK.includes(action.type)) stepBack?.();
    else navigation.dispatch(action);
  });

  return async (store) => {
    if (finishing.current) return;
    finishing.current = true;
    if (await store()) leave();
    else finishing.current = false;
  };
}
