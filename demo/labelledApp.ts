import { cpSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const LABEL = 'Demo: sample data, about nobody';

const STRIP = `<style>
  #demo { font: 600 12px/24px system-ui, sans-serif; text-align: center; background: CanvasText; color: Canvas; }
  body #root { height: calc(100% - 24px); position: relative; }
</style><div id="demo" role="note">${LABEL}</div>`;

/** A temporary copy of the web build, with a strip over every screen that says what the data is. */
export async function labelledCopyOf(webDir: string): Promise<string> {
  const folder = mkdtempSync(join(tmpdir(), 'metabolic-demo-'));
  cpSync(webDir, folder, { recursive: true });
  const page = Bun.file(join(folder, 'index.html'));
  const labelling = new HTMLRewriter().on('body', {
    element: (body) => void body.prepend(STRIP, { html: true }),
  });
  await page.write(labelling.transform(await page.text()));
  return folder;
}
