import type { CoachedMember } from '@metabolic/core/schemas/coaching';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Activity from 'lucide-react-native/icons/activity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { ConcernTags } from '../../components/ConcernTags';

/** Above a thread: the way to the member's logs, with the most pressing thing in them. */
export function LogsLink({ member }: { member: CoachedMember }): ReactNode {
  const navigation = useNavigation();
  if (!member.sharesLogs) {
    return (
      <Copy variant="caption" className="border-border border-b px-4 pb-2 text-center">
        {t('memberLogs.notShared')}
      </Copy>
    );
  }
  return (
    <Panel
      className="mx-4 mb-2 flex-row items-center py-3"
      onPress={() => navigation.navigate('MemberLogs', { memberId: member.id }, { pop: true })}
    >
      <Icon icon={Activity} color="accent-text" />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Copy variant="strong">{t('memberLogs.open')}</Copy>
        <ConcernTags concerns={member.concerns.slice(0, 1)} />
      </View>
      <Icon icon={ChevronRight} color="muted" />
    </Panel>
  );
}
