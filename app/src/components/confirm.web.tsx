import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useObservable } from '@/hooks/useObservable';
import { observable } from '@/lib/observable';
import type { Question } from './confirm.types';
import { Copy } from './Copy';
import { Panel } from './Panel';
import { PillButton } from './PillButton';

const asked = observable<(Question & { answer: (confirmed: boolean) => void }) | undefined>(undefined);

export const askToConfirm = (question: Question): Promise<boolean> =>
  new Promise<boolean>((answer) => asked.set({ ...question, answer })).finally(() => asked.set(undefined));

/** React Native's Alert draws nothing in a browser. */
export function ConfirmHost(): ReactNode {
  const question = useObservable(asked);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, answer } = question;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-backdrop p-6">
        <Panel className="max-h-full w-full max-w-90 overflow-y-auto p-5">
          <Copy variant="heading">{title}</Copy>
          <Copy tone="muted">{message}</Copy>
          <PillButton
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
          <PillButton variant="danger" label={confirmLabel} onPress={() => answer(true)} />
        </Panel>
      </View>
    </Modal>
  );
}
