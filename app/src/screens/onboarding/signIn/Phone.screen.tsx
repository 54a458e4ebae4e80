import { absorbCallingCode, readPhone } from '@metabolic/core/profile/phoneNumber';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { PillButton } from '@/components/PillButton';
import { useObservable } from '@/hooks/useObservable';
import { lastSessionEnd } from '@/lib/account/session';
import { startSignIn } from '@/lib/account/signInAttempt';
import { Intro } from '../components/Intro';
import { TextMessageDrawing } from '../drawings/StepDrawings';
import { useSignInRequest } from '../hooks/useSignInRequest';
import { countryName, HOME_COUNTRY } from './countries';
import { CountryScreen } from './Country.screen';
import { PhoneField } from './PhoneField';
import { SignedOutLayout } from './SignedOut.layout';

interface PhoneScreenProps {
  lastPhone?: string;
  onBack: () => void;
  onStarted: () => void;
}

export function PhoneScreen({ lastPhone = '', onBack, onStarted }: PhoneScreenProps): ReactNode {
  const [entry, setEntry] = useState(() => absorbCallingCode({ country: HOME_COUNTRY, text: lastPhone }));
  const [picksCountry, setPicksCountry] = useState(false);
  const { busy, problem, setProblem, run } = useSignInRequest();
  const ended = useObservable(lastSessionEnd);

  function change(changed: typeof entry): void {
    setEntry(changed);
    setProblem(undefined);
    setPicksCountry(false);
  }

  function submit(): void {
    const read = readPhone(entry);
    if ('phone' in read) void run(() => startSignIn(read.phone).then(onStarted));
    else setProblem(t(`signIn.phoneProblems.${read.problem}`, { country: countryName(entry.country) }));
  }

  if (picksCountry)
    return <CountryScreen chosen={entry.country} onChoose={(country) => change({ ...entry, country })} />;
  const reason = ended && ended !== 'signedOut' ? t(`signIn.ended.${ended}`) : undefined;
  return (
    <SignedOutLayout
      onBack={onBack}
      footer={<PillButton label={t('signIn.send')} busy={busy} onPress={submit} />}
    >
      {reason ? <Banner tone="accent" text={reason} /> : null}
      <Intro
        drawing={!reason && <TextMessageDrawing />}
        title={t('signIn.phoneTitle')}
        text={t('signIn.phoneText')}
      />
      <PhoneField
        entry={entry}
        problem={problem}
        onChange={change}
        onPickCountry={() => setPicksCountry(true)}
        onSubmit={submit}
      />
    </SignedOutLayout>
  );
}
