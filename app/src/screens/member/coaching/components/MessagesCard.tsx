import { instantOf } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useThread } from '@/hooks/useThread';
import { useNow } from '@/hooks/useTime';
import { formatAge } from '@/lib/format/time';

/** The way into the thread, with its last message. */
export function MessagesCard(): ReactNode {
  const navigation = useNavigation();
  const { messages, queued, unread } = useThread(useWorkspace().account.userId);
  const nowMs = useNow();
  const last = messages.at(-1);
  const preview = queued.at(-1) ?? last;
  const hasFailed = queued.some(({ refusal }) => refusal);

  let detail: string = t('messages.invitation');
  if (queued.length > 0)
    detail = `${t('messages.fromYou')} · ${t(hasFailed ? 'messages.status.failed' : 'messages.status.sending')}`;
  else if (last) {
    const sender = t(last.from === 'coach' ? 'messages.from.coach' : 'messages.fromYou');
    detail = `${sender} · ${formatAge(nowMs - instantOf(last.sentAt))}`;
  }

  return (
    <Panel onPress={() => navigation.navigate('Messages')}>
      <Row
        icon={MessageCircle}
        title={t('messages.title')}
        detail={detail}
        end={<Icon icon={ChevronRight} color="muted" />}
      />
      {preview && (
        <Copy numberOfLines={3} tone={unread > 0 ? 'plain' : 'muted'}>
          {preview.text}
        </Copy>
      )}
      {unread > 0 && (
        <View className="flex-row">
          <Tag tone="accent" label={t('messages.unread', { count: unread })} />
        </View>
      )}
    </Panel>
  );
}
