import { runCommand } from './commands';
import { OperatorError } from './config/operatorError';

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  // A failed query's own message quotes its parameters; its cause gives the reason without them.
  const reason = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  console.error(reason instanceof OperatorError ? reason.message : String(reason));
  process.exit(1);
}
