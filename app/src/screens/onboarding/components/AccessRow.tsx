import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { IconDisc } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { Tag } from '@/components/Tag';

const TONES = { granted: 'good', asked: 'accent', denied: 'caution', unavailable: 'muted' } as const;

interface AccessRowProps {
  topic: 'health' | 'notifications';
  icon: LucideIcon;
  /** `asked` is for a system that hides the member's answer. */
  status: 'unasked' | keyof typeof TONES;
  request: () => unknown;
  openSettings?: () => unknown;
}

function explain({ topic, status }: AccessRowProps): string {
  if (status === 'asked') return t('onboarding.health.hidden');
  return t(`onboarding.${topic}.${status === 'denied' || status === 'unavailable' ? status : 'reason'}`);
}

/** A permission: its reason before the system's prompt, and then what came of it. */
export function AccessRow(props: AccessRowProps): ReactNode {
  const { topic, icon, status, request, openSettings } = props;
  return (
    <Panel className="gap-1 pt-2 pb-3" testID={`access-${topic}`}>
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <IconDisc icon={icon} />
        <Copy variant="strong" className="grow">
          {t(`onboarding.${topic}.title`)}
        </Copy>
        {status === 'unasked' ? (
          <PillButton
            variant="tinted"
            label={t('onboarding.allow')}
            aria-label={t(`onboarding.${topic}.allow`)}
            onPress={request}
          />
        ) : (
          <Tag label={t(`onboarding.statuses.${status}`)} tone={TONES[status]} />
        )}
      </View>
      <Copy variant="caption" aria-live="polite">
        {explain(props)}
      </Copy>
      {status === 'denied' &&
        (openSettings ? (
          <PillButton
            variant="link"
            className="-my-1 -ml-3 self-start"
            label={t('common.enableInSettings')}
            onPress={openSettings}
          />
        ) : (
          <Copy variant="label">{t('onboarding.enableInBrowser')}</Copy>
        ))}
    </Panel>
  );
}
