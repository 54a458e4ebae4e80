// Shared, so that React draws the results of all who wait in one go.
let nextPaint: Promise<void> | undefined;

/** Runs `work` once the next frame is on the screen. Returns the way to cancel. No frames come in the background. */
export function afterPaint(work: () => void): () => void {
  let isWanted = true;
  nextPaint ??= new Promise((painted) =>
    requestAnimationFrame(() => {
      nextPaint = undefined;
      setTimeout(painted);
    }),
  );
  void nextPaint.then(() => isWanted && work());
  return () => void (isWanted = false);
}
