import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { Conversation } from '@/components/coaching/Conversation';
import { EmptyState } from '@/components/EmptyState';
import { FetchState } from '@/components/FetchState';
import { useMessenger } from '@/contexts/Messenger.context';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/params';
import { coachingKeys } from '@/services/coaching';
import { LogsLink } from './components/LogsLink';
import { useMember } from './hooks/useMember';

export function MemberThreadScreen({ route }: ScreenProps<'MemberThread'>): ReactNode {
  const { memberId } = route.params;
  const { courier } = useMessenger();
  const { data: member } = useMember(memberId);
  const history = useQuery({
    queryKey: [...coachingKeys.member(memberId), 'thread'],
    queryFn: () => courier.catchUp(memberId).then(() => true),
    gcTime: 0,
  });

  if (member === null) {
    return (
      <PageLayout title={t('messages.title')}>
        <EmptyState icon={UserX} title={t('memberLogs.gone')} message={t('memberLogs.goneHelp')} />
      </PageLayout>
    );
  }
  return (
    <Conversation
      threadId={memberId}
      title={member ? (member.name ?? t('inbox.unnamed')) : t('messages.title')}
      composerLabel={t('messages.reply')}
      top={member && <LogsLink member={member} />}
      empty={
        history.data ? (
          <EmptyState icon={MessageCircle} title={t('inbox.noMessages')} message={t('inbox.writeFirst')} />
        ) : (
          <FetchState query={history} offline={t('inbox.threadOffline')} />
        )
      }
    />
  );
}
