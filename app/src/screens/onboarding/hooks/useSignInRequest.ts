import { t } from 'i18next';
import { useRef, useState } from 'react';
import { formatMinutes } from '@/lib/format/time';
import { ApiFailure, failureCode } from '@/services/api';

function describeFailure(error: unknown): string {
  const waitSec = (error instanceof ApiFailure && error.retryAfterSec) || 1;
  switch (failureCode(error)) {
    case 'wrong_code':
      return t('signIn.failures.wrongCode');
    case 'code_expired':
      return t('signIn.failures.expired');
    case 'rate_limited':
      return t('signIn.failures.tooMany', { wait: formatMinutes(Math.ceil(waitSec / 60)) });
    case 'sms_failed':
      return t('signIn.failures.notSent');
    case 'unreachable':
      return t('signIn.failures.unreachable');
    default:
      return t('signIn.failures.other');
  }
}

interface SignInRequest {
  busy: boolean;
  problem?: string;
  setProblem: (problem?: string) => void;
  /** One at a time, so that a code is never sent or counted twice. */
  run: (request: () => Promise<void>, onFailure?: (error: unknown) => void) => Promise<void>;
}

export function useSignInRequest(): SignInRequest {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const run: SignInRequest['run'] = async (request, onFailure) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(undefined);
    try {
      await request();
    } catch (error) {
      setProblem(describeFailure(error));
      onFailure?.(error);
    }
    running.current = false;
    setBusy(false);
  };
  return { busy, problem, setProblem, run };
}
