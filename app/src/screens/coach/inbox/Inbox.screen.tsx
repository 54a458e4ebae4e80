import { INBOX_PAGE, MAX_INBOX_ENTRIES } from '@metabolic/core/schemas/coaching';
import { MAX_NAME_LENGTH } from '@metabolic/core/schemas/limits';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { FetchState } from '@/components/FetchState';
import { Segments } from '@/components/fields/Choices';
import { TextBox } from '@/components/fields/TextBox';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { LIST_SCROLLING } from '@/layouts/keyboardScrolling';
import { TabLayout } from '@/layouts/Tab.layout';
import { InboxCard } from './components/InboxCard';
import { useInbox } from './hooks/useInbox';

const EMPTY_ICONS = { threads: Inbox, attention: CircleCheck, search: Search };

export function InboxScreen(): ReactNode {
  const navigation = useNavigation();
  const [view, setView] = useState<'threads' | 'attention'>('threads');
  const [typed, setTyped] = useState('');
  const [limit, setLimit] = useState(INBOX_PAGE);
  const query = useInbox(typed.trim(), limit);
  const list = query.data?.[view];
  const empty = typed.trim() ? 'search' : view;
  const attention = query.data?.attention.total;

  const header = (
    <View className="gap-3">
      <Segments
        label={t('inbox.show')}
        options={
          [
            { value: 'threads', label: t('messages.title') },
            {
              value: 'attention',
              label: attention ? t('inbox.attentionCount', { count: attention }) : t('inbox.attention'),
            },
          ] as const
        }
        value={view}
        onChange={setView}
      />
      <TextBox
        hideLabel
        label={t('inbox.search')}
        placeholder={t('inbox.search')}
        start={<Icon icon={Search} color="muted" />}
        inputMode="search"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <FetchState query={query} offline={t('inbox.offline')} />
    </View>
  );

  return (
    <TabLayout title={t('tabs.Inbox')} scroll={false}>
      <FlatList
        data={list?.entries}
        {...LIST_SCROLLING}
        keyboardDismissMode="on-drag"
        contentContainerClassName="gap-3 p-4"
        renderItem={({ item }) => (
          <InboxCard
            entry={item}
            onPress={() =>
              navigation.navigate(view === 'threads' ? 'MemberThread' : 'MemberLogs', { memberId: item.id })
            }
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          list && (
            <EmptyState
              icon={EMPTY_ICONS[empty]}
              title={t(`inbox.empty.${empty}`)}
              message={t(`inbox.emptyHelp.${empty}`)}
            />
          )
        }
        ListFooterComponent={
          list && list.entries.length < Math.min(list.total, MAX_INBOX_ENTRIES) ? (
            <PillButton
              variant="secondary"
              label={t('inbox.more')}
              onPress={() => setLimit(Math.min(MAX_INBOX_ENTRIES, limit + INBOX_PAGE))}
            />
          ) : null
        }
      />
    </TabLayout>
  );
}
