import { accountSchema, signedInSchema, type Account, type SignedIn } from '@metabolic/core/schemas/account';
import { createApi, type Api } from './api';

export async function requestCode(phone: string): Promise<void> {
  await createApi().post('/auth/code', { phone });
}

export const verifyCode = async (phone: string, code: string): Promise<SignedIn> =>
  signedInSchema.parse((await createApi().post('/auth/verify', { phone, code })).data);

export const fetchAccount = async (api: Api): Promise<Account> =>
  accountSchema.parse((await api.get('/me')).data);

export async function revokeToken(api: Api): Promise<void> {
  await api.post('/auth/sign-out');
}
