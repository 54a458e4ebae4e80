import type { InboxEntry } from '@metabolic/core/schemas/coaching';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { instantOf } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { useThread } from '@/hooks/useThread';
import { useNow } from '@/hooks/useTime';
import { formatAge, formatElapsed } from '@/lib/format/time';
import { ConcernTags } from '../../components/ConcernTags';

export function InboxCard({ entry, onPress }: { entry: InboxEntry; onPress: () => void }): ReactNode {
  const { id, name, waitingSince, unread, lastMessage, concerns } = entry;
  const nowMs = useNow();
  const { queued } = useThread(id);
  const hasFailed = queued.some(({ refusal }) => refusal);
  const waitedMs = waitingSince ? nowMs - instantOf(waitingSince) : undefined;
  const preview =
    lastMessage?.from === 'coach' ? t('inbox.reply', { text: lastMessage.text }) : lastMessage?.text;

  return (
    <Panel testID="inbox-entry" onPress={onPress} className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Copy variant="strong" className="max-w-full">
          {name ?? t('inbox.unnamed')}
        </Copy>
        {waitedMs !== undefined ? (
          <Copy variant="caption" tone="caution" className="font-semibold">
            {waitedMs < MINUTE_MS
              ? t('inbox.justWrote')
              : t('inbox.waiting', { elapsed: formatElapsed(waitedMs) })}
          </Copy>
        ) : (
          lastMessage && <Copy variant="caption">{formatAge(nowMs - instantOf(lastMessage.sentAt))}</Copy>
        )}
      </View>
      <Copy numberOfLines={2} tone={unread > 0 ? 'plain' : 'muted'} className="text-sm">
        {preview ?? t('inbox.noMessages')}
      </Copy>
      {unread + concerns.length + queued.length > 0 && (
        <View className="mt-0.5 flex-row flex-wrap gap-1.5">
          {unread > 0 && <Tag tone="accent" label={t('messages.unread', { count: unread })} />}
          {queued.length > 0 && (
            <Tag
              tone={hasFailed ? 'alert' : 'muted'}
              label={t(hasFailed ? 'inbox.replyFailed' : 'inbox.replySending')}
            />
          )}
          <ConcernTags concerns={concerns} />
        </View>
      )}
    </Panel>
  );
}
