import type { Page } from '@playwright/test';

interface StandInData {
  /** What the member answers at the system's prompt. `undisclosed` acts as Apple Health does. */
  answer?: 'granted' | 'denied' | 'undisclosed';
  workouts?: { externalId: string; activity: string; startMs: number; minutes: number; kcal?: number }[];
  glucose?: { externalId: string; atMs: number; mgdl: number; fromMeter: boolean }[];
}

/**
 * Gives the web build a health store from the next page load on. Call it again to change what the store holds.
 * `sessionStorage` counts the looks at its workouts (`healthLooks`) and the visits to its settings (`healthSettings`).
 */
export async function injectHealthStore(page: Page, data: StandInData = {}) {
  await page.addInitScript(({ answer = 'granted', workouts = [], glucose = [] }) => {
    const count = (key) => sessionStorage.setItem(key, String(Number(sessionStorage.getItem(key)) + 1));
    const permission = async () =>
      answer === 'undisclosed' || sessionStorage.getItem('healthAsked') ? answer : 'denied';
    globalThis.healthStoreStandIn = {
      name: answer === 'undisclosed' ? 'Apple Health' : 'Health Connect',
      permission,
      requestPermission: async () => {
        count('healthAsked');
        return permission();
      },
      workoutsSince: async (ms) => {
        count('healthLooks');
        return workouts.filter(({ startMs }) => startMs >= ms);
      },
      glucoseSince: async (ms) => glucose.filter(({ atMs }) => atMs >= ms),
      openSettings: async () => count('healthSettings'),
    };
  }, data);
}
