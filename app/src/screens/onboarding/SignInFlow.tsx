import { useEffect, useState, type ReactNode } from 'react';
import { useObservable } from '@/hooks/useObservable';
import { lastSessionEnd } from '@/lib/account/session';
import { signInAttempt } from '@/lib/account/signInAttempt';
import { secrets } from '@/lib/secrets';
import { discardSharedFiles } from '@/lib/shareFile';
import { CodeScreen } from './signIn/Code.screen';
import { LockScreen } from './signIn/Lock.screen';
import { PhoneScreen } from './signIn/Phone.screen';
import { WelcomeScreen } from './Welcome.screen';

const WELCOMED_KEY = 'welcomed';

type Stage = 'welcome' | 'phone' | 'attempt';

function firstStage(): Stage {
  if (signInAttempt.get()) return 'attempt';
  return secrets.get(WELCOMED_KEY) || lastSessionEnd.get() ? 'phone' : 'welcome';
}

export function SignInFlow(): ReactNode {
  const [stage, setStage] = useState(firstStage);
  const attempt = useObservable(signInAttempt);
  // However the last session ended, no export of its data outlives it.
  useEffect(() => discardSharedFiles(), []);

  function leaveWelcome(): void {
    secrets.set(WELCOMED_KEY, 'yes');
    setStage('phone');
  }

  if (stage === 'welcome') return <WelcomeScreen onDone={leaveWelcome} />;
  if (stage === 'phone' || !attempt) {
    return (
      <PhoneScreen
        lastPhone={attempt?.phone}
        onBack={() => setStage('welcome')}
        onStarted={() => setStage('attempt')}
      />
    );
  }
  const Screen = attempt.state === 'locked' ? LockScreen : CodeScreen;
  return <Screen attempt={attempt} onBack={() => setStage('phone')} />;
}
