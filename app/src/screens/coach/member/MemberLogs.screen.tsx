import { t } from 'i18next';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/Icon';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/params';
import { LogViews } from './components/LogViews';
import { SharedRecords } from './components/SharedRecords';
import { useMember } from './hooks/useMember';

export function MemberLogsScreen({ navigation, route }: ScreenProps<'MemberLogs'>): ReactNode {
  const { memberId } = route.params;
  const { data: member } = useMember(memberId);
  return (
    <PageLayout
      titleLines={1}
      title={member?.name ?? t('memberLogs.open')}
      action={
        <IconButton
          icon={MessageCircle}
          color="accent-text"
          label={t('messages.title')}
          className="mr-2 bg-accent-tint"
          onPress={() => navigation.navigate('MemberThread', { memberId }, { pop: true })}
        />
      }
    >
      <SharedRecords memberId={memberId}>
        <LogViews
          concerns={member?.concerns ?? []}
          onOpenMeal={(mealId) => navigation.navigate('SharedMeal', { memberId, mealId })}
        />
      </SharedRecords>
    </PageLayout>
  );
}
