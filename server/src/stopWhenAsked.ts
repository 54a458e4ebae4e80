const PARENT_CHECK_MS = 100;
const FIRST_PARENT = process.ppid;

/** Runs `stop` once, on SIGTERM or Ctrl-C, and then ends the process. */
export function stopWhenAsked(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  const end = (): void => void (stopping ??= stop().then(() => process.exit(0)));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, end);
  // npm signals the shell that it runs a script in, and Debian's shell dies without passing that on.
  if (process.env.npm_lifecycle_event)
    setInterval(() => process.ppid !== FIRST_PARENT && end(), PARENT_CHECK_MS);
}
