import type { CoachingHistory } from '@metabolic/core/export/everythingJson';
import {
  accountSchema,
  codeSentSchema,
  signedInSchema,
  type Account,
  type SignedIn,
  type VerifyRequest,
} from '@metabolic/core/schemas/account';
import type { Message } from '@metabolic/core/schemas/coaching';
import { ApiFailure, createApi, type Api } from './api';
import { fetchAppointments, fetchMessages } from './coaching';

export const requestCode = async (phone: string): Promise<{ expiresInSec: number }> =>
  codeSentSchema.parse((await createApi().post('/auth/code', { phone })).data);

export const verifyCode = async (request: VerifyRequest): Promise<SignedIn> =>
  signedInSchema.parse((await createApi().post('/auth/verify', request)).data);

export const fetchAccount = async (api: Api): Promise<Account> =>
  accountSchema.parse((await api.get('/me')).data);

export async function revokeToken(api: Api): Promise<void> {
  await api.post('/auth/sign-out');
}

export async function eraseAccount(api: Api): Promise<void> {
  // A Wi-Fi sign-in page answers 200, and has erased nothing.
  if ((await api.delete('/me')).status !== 204) throw new ApiFailure();
}

export async function fetchCoachingHistory(api: Api, userId: string): Promise<CoachingHistory> {
  const messages: Message[] = [];
  // Pages come newest first, and a thread's first message is number 1.
  while (messages[0]?.number !== 1) {
    const page = await fetchMessages(api, userId, messages[0]?.number);
    if (!page?.length) break;
    messages.unshift(...page);
  }
  return { messages, appointments: await fetchAppointments(api) };
}
