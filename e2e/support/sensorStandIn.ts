import type { Page } from '@playwright/test';

/** Gives the web build a Bluetooth radio that finds one sensor, which holds `readings`. */
export async function injectSensor(
  page: Page,
  readings: { atMs: number; mgdl: number }[],
  { refusals = 0 } = {},
) {
  await page.addInitScript(
    ([held, refusals]) => {
      globalThis.sensorRadioStandIn = {
        scan: async (onFound) => onFound({ id: 'sensor-1', name: 'CGM 1234' }),
        open: () => ({
          connect: async () => {
            if (refusals-- > 0) throw new Error('No answer');
          },
          disconnect: async () => {},
          readingsSince: async (ms) => held.filter(({ atMs }) => atMs > ms),
        }),
      };
    },
    [readings, refusals] as const,
  );
}
