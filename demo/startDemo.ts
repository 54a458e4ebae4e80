import type { SignedIn } from '@metabolic/core/schemas/account';
import type { Appointment, Slot } from '@metabolic/core/schemas/coaching';
import { shiftDay } from '@metabolic/core/time/day';
import { HOUR_MS, MINUTE_MS } from '@metabolic/core/time/duration';
import { dayAt, momentOn } from '@metabolic/core/time/moment';
import { namedZone, type Zone } from '@metabolic/core/time/zone';
import { clientOf, type Client } from '../scripts/support/client';
import { openSocket } from '../scripts/support/socket';
import { IN_MEMORY, readSettings } from '../server/src/config/settings';
import { startServer } from '../server/src/startServer';
import { glucoseChanges, sampleHistory } from './history';

/** Numbers that North America keeps for fiction. */
export const DEMO_PHONES = { member: '+12025550100', coach: '+12025550199' };
export const DEMO_DAYS = 14;

type Accounts = Record<keyof typeof DEMO_PHONES, SignedIn>;

const THREAD = [
  {
    from: 'member',
    hoursAgo: 26,
    text: 'Sample message: my glucose climbs most after breakfast. Any ideas?',
  },
  { from: 'coach', hoursAgo: 25, text: 'Sample coach here. Try yogurt and berries, then open Compare.' },
  { from: 'member', hoursAgo: 2, text: 'Sample message: thank you. Can we look at dinners in our call?' },
] as const;

async function offerSlots(client: Client, { member, coach }: Accounts, zone: Zone): Promise<void> {
  const slots: Slot[] = [];
  for (const daysAhead of [2, 3, 5]) {
    for (const time of ['10:00', '12:30', '17:00']) {
      const startAt = momentOn(shiftDay(dayAt(Date.now(), zone), daysAhead), time, zone);
      slots.push(await client.call('POST', '/slots', { startAt, minutes: 30 }, coach.token));
    }
  }
  const { id } = await client.call<Appointment>('POST', `/slots/${slots[0]?.id}/book`, {}, member.token);
  await client.call('POST', `/appointments/${id}/confirm`, {}, coach.token);
}

export interface DemoOptions {
  zoneName: string;
  port?: string;
  webDir?: string;
  /** Hears each code that is asked for once the demo is ready. */
  onCode?: (phone: string, code: string) => void;
}

/** A server in memory, with a sample member and a sample coach. No setting can point it at stored data. */
export async function startDemo(options: DemoOptions): Promise<Client & { stop(): Promise<void> }> {
  const { zoneName, port, webDir, onCode } = options;
  const zone = namedZone(zoneName);
  const codes = new Map<string, string>();
  // The server's clock runs behind while the accounts are made, which dates their messages.
  let hoursBehind: number = THREAD[0].hoursAgo;
  const server = await startServer(
    readSettings({ PORT: port, DATA_DIR: IN_MEMORY, COACH_PHONES: DEMO_PHONES.coach }),
    {
      webDir,
      now: () => Date.now() - hoursBehind * HOUR_MS,
      sms: {
        async sendCode(phone, code) {
          codes.set(phone, code);
          if (hoursBehind === 0) onCode?.(phone, code);
        },
      },
    },
  );
  const client = clientOf(server.url, (phone, send) => send().then(() => codes.get(phone) ?? ''));
  const member = await client.signIn(DEMO_PHONES.member);
  const accounts = { member, coach: await client.signIn(DEMO_PHONES.coach) };
  for (const [upTo, { from, hoursAgo, text }] of THREAD.entries()) {
    hoursBehind = hoursAgo;
    const socket = await openSocket(server.url, accounts[from].token);
    if (upTo > 0) socket.send({ type: 'message.receipt', threadId: member.userId, upTo, status: 'read' });
    await socket.say(text, member.userId);
    socket.close();
  }
  hoursBehind = 0;

  const startedMs = Date.now();
  await client.sync(member, sampleHistory({ days: DEMO_DAYS, nowMs: startedMs, zoneName }));
  await offerSlots(client, accounts, zone);

  const sensor = setInterval(() => {
    const days = glucoseChanges(startedMs, Date.now(), zone).filter(({ kind }) => kind === 'sensorDay');
    // It is refused once the sample account has been deleted, which is a thing to try in a demo.
    client.sync(member, days).catch(() => clearInterval(sensor));
  }, 5 * MINUTE_MS);

  return {
    ...client,
    stop() {
      clearInterval(sensor);
      return server.stop();
    },
  };
}
