import type { QueuedMessage } from '@metabolic/core/coaching/thread';
import type { Message } from '@metabolic/core/schemas/coaching';
import { dayAt, instantOf } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import { useMemo, type ReactNode, type Ref } from 'react';
import { FlatList, View } from 'react-native';
import { useMessenger } from '@/contexts/Messenger.context';
import { useWorkspace } from '@/contexts/Workspace.context';
import type { ThreadView } from '@/hooks/useThread';
import { useToday, useZone } from '@/hooks/useTime';
import { LIST_SCROLLING } from '@/layouts/keyboardScrolling';
import { formatDay, formatLocalClock } from '@/lib/format/time';
import { Copy } from '../Copy';
import { showNotice } from '../Notice';
import { PillButton } from '../PillButton';
import { Bubble } from './Bubble';
import { QueuedBubble } from './QueuedBubble';

export type Line = Message | QueuedMessage;

function SentBubble({ message, previous }: { message: Message; previous?: Line }): ReactNode {
  const zone = useZone();
  const today = useToday();
  const isOwn = message.from === useWorkspace().account.role;
  const dayOf = ({ sentAt }: Message): string => dayAt(instantOf(sentAt), zone);
  const startsDay = !previous || !('sentAt' in previous) || dayOf(previous) !== dayOf(message);
  const clock = formatLocalClock(instantOf(message.sentAt));
  return (
    <View>
      {startsDay && (
        <Copy variant="overline" className="py-3 text-center">
          {formatDay(dayOf(message), today)}
        </Copy>
      )}
      <Bubble
        text={message.text}
        isOwn={isOwn}
        sender={t(`messages.from.${message.from}`)}
        caption={isOwn ? `${clock} · ${t(`messages.status.${message.status}`)}` : clock}
      />
    </View>
  );
}

/** Opens at the newest message. */
export function MessageList({ thread, ref }: { thread: ThreadView; ref: Ref<FlatList<Line>> }): ReactNode {
  const { courier } = useMessenger();
  const lines = useMemo<Line[]>(() => [...thread.messages, ...thread.queued].reverse(), [thread]);
  const [oldest] = thread.messages;
  const loadEarlier = ({ threadId }: Message): Promise<void> =>
    courier.loadEarlier(threadId).catch(() => showNotice(t('coaching.loadFailed'), { failure: true }));

  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={lines}
      initialNumToRender={15}
      {...LIST_SCROLLING}
      contentContainerClassName="px-4"
      renderItem={({ item, index }) =>
        'sentAt' in item ? (
          <SentBubble message={item} previous={lines[index + 1]} />
        ) : (
          <QueuedBubble message={item} />
        )
      }
      ListFooterComponent={
        oldest && oldest.number > 1 ? (
          <PillButton variant="link" label={t('messages.earlier')} onPress={() => loadEarlier(oldest)} />
        ) : null
      }
    />
  );
}
