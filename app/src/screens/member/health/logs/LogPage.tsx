import type { WellbeingKind } from '@metabolic/core/schemas/wellbeing';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, type ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { EmptyState } from '@/components/EmptyState';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { useLogbook, useProfile } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';
import { PageLayout } from '@/layouts/Page.layout';
import { usePaged } from '../hooks/usePaged';
import { formatWhen, shapeOf } from './logShapes';
import { LogTrend } from './LogTrend';

const PAGE_SIZE = 30;

interface LogPageProps {
  kind: WellbeingKind;
  title: string;
  above?: ReactNode;
  /** Between the chart and the history. */
  children?: ReactNode;
}

/** The page that the five logs share: a trend chart, and a history whose entries open for editing. */
export function LogPage({ kind, title, above, children }: LogPageProps): ReactNode {
  const navigation = useNavigation();
  const { units } = useProfile();
  const today = useToday();
  const logbook = useLogbook(kind);
  const { items, more } = usePaged(
    useCallback(() => logbook.newestFirst(kind), [logbook, kind]),
    PAGE_SIZE,
  );
  const { icon, text } = shapeOf(kind);
  const open = (id?: string): void => navigation.navigate('WellbeingEntry', { kind, id });

  return (
    <PageLayout
      title={title}
      footer={<PillButton label={t(`wellbeing.${kind}.add`)} onPress={() => open()} />}
    >
      {above}
      {items.length === 0 && (
        <Panel>
          <EmptyState
            icon={icon}
            title={t(`wellbeing.${kind}.empty`)}
            message={t(`wellbeing.${kind}.emptyHelp`)}
          />
        </Panel>
      )}
      <LogTrend kind={kind} entries={items} />
      {children}
      {items.length > 0 && (
        <Panel testID="history">
          <Copy variant="heading">{t('health.history')}</Copy>
          {items.map((entry) => (
            <Row
              key={entry.id}
              title={text(entry, units)}
              detail={[formatWhen(entry, today), 'note' in entry && entry.note].filter(Boolean).join(' · ')}
              onPress={() => open(entry.id)}
            />
          ))}
          {more}
        </Panel>
      )}
    </PageLayout>
  );
}
