import { formatPhone } from '@metabolic/core/profile/phoneNumber';
import { CODE_LENGTH } from '@metabolic/core/schemas/account';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Copy } from '@/components/Copy';
import { PillButton } from '@/components/PillButton';
import { finishSignIn, sendSignInCode, type SignInAttempt } from '@/lib/account/signInAttempt';
import { isWorthRetrying } from '@/services/api';
import { Intro } from '../components/Intro';
import { TextMessageDrawing } from '../drawings/StepDrawings';
import { useCountdown } from '../hooks/useCountdown';
import { useSignInRequest } from '../hooks/useSignInRequest';
import { CodeBoxes } from './CodeBoxes';
import { SignedOutLayout } from './SignedOut.layout';

export interface AttemptScreenProps {
  attempt: SignInAttempt;
  onBack: () => void;
}

export function CodeScreen({ attempt: { phone, resendAtMs }, onBack }: AttemptScreenProps): ReactNode {
  const [code, setCode] = useState('');
  const [wasResent, setWasResent] = useState(false);
  const { busy, problem, setProblem, run } = useSignInRequest();
  const resendWait = useCountdown(resendAtMs);

  function verify(typed: string): void {
    if (typed.length < CODE_LENGTH)
      return setProblem(t('signIn.failures.incomplete', { length: CODE_LENGTH }));
    // A code that never reached the server stays, to be tried again.
    void run(
      () => finishSignIn(phone, typed),
      (error) => isWorthRetrying(error) || setCode(''),
    );
  }

  function change(typed: string): void {
    if (busy || typed === code) return;
    setCode(typed);
    setProblem(undefined);
    if (typed.length === CODE_LENGTH) verify(typed);
  }

  const resend = (): Promise<void> =>
    run(async () => {
      await sendSignInCode(phone);
      setCode('');
      setWasResent(true);
    });

  return (
    <SignedOutLayout
      onBack={onBack}
      footer={<PillButton label={t('signIn.verify')} busy={busy} onPress={() => verify(code)} />}
    >
      <Intro
        drawing={<TextMessageDrawing filled={code.length} />}
        title={t('signIn.codeTitle')}
        text={t('signIn.codeText', { length: CODE_LENGTH, phone: formatPhone(phone) })}
      />
      <CodeBoxes code={code} error={problem} onChange={change} />
      {wasResent && !problem && <Banner tone="good" text={t('signIn.resent')} />}
      {resendWait.seconds > 0 ? (
        <Copy tone="muted" className="py-2.5 text-center tabular-nums">
          {t('signIn.resendIn', { time: resendWait.time })}
        </Copy>
      ) : (
        <PillButton variant="link" label={t('signIn.resend')} onPress={resend} />
      )}
      <PillButton variant="link" className="-mt-3" label={t('signIn.changeNumber')} onPress={onBack} />
    </SignedOutLayout>
  );
}
