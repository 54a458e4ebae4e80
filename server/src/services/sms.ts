import { SECOND_MS } from '@metabolic/core/time/duration';
import { OperatorError } from '../config/operatorError';
import type { Settings } from '../config/settings';

export interface SmsSender {
  sendCode(phone: string, code: string): Promise<void>;
}

const GATEWAY_TIMEOUT_MS = 8 * SECOND_MS;

const loggingSender: SmsSender = {
  sendCode: async (phone, code) => console.log(`Sign-in code for ${phone}: ${code}`),
};

const gatewaySender = (url: string, token?: string): SmsSender => ({
  async sendCode(phone, code) {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify({ to: phone, text: `${code} is your Metabolic Wellness sign-in code.` }),
      redirect: 'manual',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    if (!response.ok) throw Object.assign(new Error('The gateway refused'), { code: response.status });
  },
});

export function smsSenderFor({ SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN, NODE_ENV }: Settings): SmsSender {
  if (SMS_GATEWAY_URL) return gatewaySender(SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN);
  if (NODE_ENV === 'production') {
    throw new OperatorError(
      'Set SMS_GATEWAY_URL: in production, sign-in codes are never written to the log.',
    );
  }
  return loggingSender;
}
