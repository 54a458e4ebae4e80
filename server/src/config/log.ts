import pino, { type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** An error's message can quote a query's parameters or a member's text, so only its kind and place are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const quoted = new Set(error.message.split('\n'));
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.split('\n').filter((line) => line.startsWith('    at ') && !quoted.has(line)),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Pass an error as `{ error }`. */
export const createLog = (settings: Settings, output: DestinationStream = process.stdout): Logger =>
  pino({ level: settings.LOG_LEVEL, base: undefined, serializers: { error: describeError } }, output);
