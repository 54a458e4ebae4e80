import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { askToConfirm } from '@/components/confirm';

export const askToDiscard = (): Promise<boolean> =>
  askToConfirm({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
  });

/** Asks before a form with unsaved input is left, by any means. Returns the way to leave unasked after a save. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    if (saved.current) return;
    saved.current = true;
    navigation.goBack();
  };
}
