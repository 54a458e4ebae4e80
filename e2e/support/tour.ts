import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { en as english } from '../../app/src/locales/en';
import { doubleTextSize, expectAccessible } from './fixtures';
import { brokenWords, expectNothingCutOff } from './layout';

const SCREENSHOT_DIR = process.env.SCREENSHOT_DIR;
const PARAMS_FILE = join(__dirname, '../../app/src/navigation/params.ts');
const UNTRANSLATED = new RegExp(`\\b(${Object.keys(english).join('|')})\\.[a-zA-Z]+|\\{\\{|undefined|NaN`);

/** The name of every tab and route. */
export function declaredRoutes() {
  const blocks = readFileSync(PARAMS_FILE, 'utf8').match(/^export type \w+Params = \{.*?^\};/gms);
  return blocks.flatMap((block) => block.match(/(?<=^ {2})\w+(?=:)/gm)).filter((name) => name !== 'Tabs');
}

/** Screens have no addresses, so this asks the navigator, which React hands to the tabs. */
export function openRoute(page, name, params) {
  return page.evaluate(
    ([name, params]) => {
      const root = document.getElementById('root');
      const fibers = [
        root[Object.keys(root).find((key) => key.startsWith('__reactContainer'))].stateNode.current,
      ];
      for (const { memoizedProps: props, child, sibling } of fibers) {
        if (props?.route?.name === 'Tabs' && props.navigation) {
          const isPage = props.navigation.getState().routeNames.includes(name);
          props.navigation.popTo('Tabs', isPage ? undefined : { screen: name, params });
          if (isPage) props.navigation.navigate(name, params);
          return;
        }
        fibers.push(...[child, sibling].filter(Boolean));
      }
      throw new Error('The tabs are not on the page.');
    },
    [name, params],
  );
}

/** Returns the check for each stop of a tour, which also saves its picture where SCREENSHOT_DIR is set. */
export async function inspector(page, { folder, doubleText }) {
  if (doubleText) await doubleTextSize(page);
  let count = 0;
  return async (name) => {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.waitForTimeout(250);
    if (SCREENSHOT_DIR) {
      const file = `${String(++count).padStart(2, '0')}-${name.replace(/\W+/g, '-')}.png`;
      await page.screenshot({ path: join(SCREENSHOT_DIR, folder, file) });
    }
    const text = await page.locator('body').innerText();
    const faults = [...(text.match(UNTRANSLATED)?.slice(0, 1) ?? []), ...(await brokenWords(page))];
    if (text.includes(english.common.crashTitle)) faults.push('It crashed.');
    const note = (error) => faults.push(error.message);
    await expectNothingCutOff(page, { allowEllipsis: true }).catch(note);
    await expectAccessible(page).catch(note);
    expect.soft(faults, name).toEqual([]);
  };
}
