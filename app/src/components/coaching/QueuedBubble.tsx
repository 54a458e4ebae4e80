import type { QueuedMessage } from '@metabolic/core/coaching/thread';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMessenger } from '@/contexts/Messenger.context';
import { useSave } from '@/hooks/useSave';
import { showNotice } from '../Notice';
import { PillButton } from '../PillButton';
import { Bubble } from './Bubble';

/** A message that the server has not got: still sending, or refused. */
export function QueuedBubble({
  message: { id, threadId, text, refusal },
}: {
  message: QueuedMessage;
}): ReactNode {
  const { courier } = useMessenger();
  const save = useSave();
  const bubble = { text, isOwn: true, sender: t('messages.fromYou') };
  if (!refusal) return <Bubble {...bubble} caption={t('messages.status.sending')} />;

  const resend = (): Promise<void> =>
    courier.queue(threadId, text, id).catch(() => showNotice(t('common.saveFailed'), { failure: true }));
  return (
    <View>
      <Bubble
        {...bubble}
        hasFailed
        caption={t(refusal === 'rate_limited' ? 'messages.tooMany' : 'messages.status.failed')}
      />
      <View className="flex-row flex-wrap justify-end">
        <PillButton
          variant="dangerLink"
          label={t('common.delete')}
          onPress={() => save([{ kind: 'queuedMessage', id, body: null }], t('messages.deleted'))}
        />
        <PillButton variant="link" label={t('common.retry')} onPress={resend} />
      </View>
    </View>
  );
}
