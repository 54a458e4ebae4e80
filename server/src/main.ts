import { parseArgs } from 'node:util';
import { OperatorError } from './config/operatorError';
import { readSettings } from './config/settings';
import { startServer } from './startServer';

try {
  const { values } = parseArgs({ options: { web: { type: 'string' } } });
  const server = await startServer(readSettings(process.env), { webDir: values.web });
  console.log(`Metabolic Wellness is running at ${server.url}`);
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
  }
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
