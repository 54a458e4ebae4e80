import { formatPhone } from '@metabolic/core/profile/phoneNumber';
import { t } from 'i18next';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { sendSignInCode } from '@/lib/account/signInAttempt';
import { Intro } from '../components/Intro';
import { useCountdown } from '../hooks/useCountdown';
import { useSignInRequest } from '../hooks/useSignInRequest';
import type { AttemptScreenProps } from './Code.screen';
import { SignedOutLayout } from './SignedOut.layout';

const LOCK_SECONDS = 600;

export function LockScreen({ attempt: { phone, untilMs }, onBack }: AttemptScreenProps): ReactNode {
  const { seconds, time } = useCountdown(untilMs);
  const { busy, problem, run } = useSignInRequest();
  const state = seconds > 0 ? 'locked' : 'unlocked';
  return (
    <SignedOutLayout
      onBack={onBack}
      footer={
        <PillButton
          label={t('signIn.resend')}
          disabled={state === 'locked'}
          busy={busy}
          onPress={() => run(() => sendSignInCode(phone))}
        />
      }
    >
      <View role="alert">
        <Intro
          title={t(`signIn.${state}Title`)}
          text={t(`signIn.${state}Text`, { phone: formatPhone(phone) })}
        />
      </View>
      <View className="grow items-center justify-center">
        <ProgressRing share={seconds / LOCK_SECONDS} size={220}>
          {state === 'locked' ? (
            <>
              <Copy role="timer" variant="figure" className="tabular-nums">
                {time}
              </Copy>
              <Copy variant="caption">{t('signIn.lockLeft')}</Copy>
            </>
          ) : (
            <Icon icon={LockOpen} color="good" size={44} />
          )}
        </ProgressRing>
      </View>
      {problem ? <Banner tone="alert" text={problem} /> : null}
      <PillButton variant="link" label={t('signIn.changeNumber')} onPress={onBack} />
    </SignedOutLayout>
  );
}
