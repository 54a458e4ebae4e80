import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { stopWhenAsked } from '../server/src/stopWhenAsked';
import { OperatorError } from '../server/src/config/operatorError';
import { labelledCopyOf } from './labelledApp';
import { DEMO_DAYS, DEMO_PHONES, startDemo } from './startDemo';

const webDir = await labelledCopyOf(join(import.meta.dir, '../app/dist'));
process.on('exit', () => rmSync(webDir, { recursive: true }));
stopWhenAsked(async () => {});

const { url } = await startDemo({
  zoneName: Intl.DateTimeFormat().resolvedOptions().timeZone,
  port: process.env.PORT,
  webDir,
  onCode: (phone, code) => console.log(`Sign-in code for ${phone}: ${code}`),
}).catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});

console.log(`
The demo is running at ${url}

Choose "Skip" and type one of these numbers. Its code will appear here.
  Sample member   ${DEMO_PHONES.member}   ${DEMO_DAYS} days of generated logs
  Sample coach    ${DEMO_PHONES.coach}   a thread, a booking and open slots
Any other number starts a new member. A private window lets you be both at once.

Nothing is kept. Stop with Ctrl+C.
`);
