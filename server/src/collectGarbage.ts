const LOOK_EVERY_MS = 50;
const MOST_GROWTH_BYTES = 100e6;

/** Under a run of large requests, Bun can let hundreds of megabytes of garbage pile up, even with `--smol`. */
export function collectGarbageInTime(): void {
  let lowestBytes = Infinity;
  setInterval(() => {
    const bytes = process.memoryUsage.rss();
    lowestBytes = Math.min(lowestBytes, bytes);
    if (bytes - lowestBytes < MOST_GROWTH_BYTES) return;
    Bun.gc(true);
    lowestBytes = process.memoryUsage.rss();
  }, LOOK_EVERY_MS).unref();
}
