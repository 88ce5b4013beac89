import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function seriousViolations(page: Page): Promise<string[]> {
  // Legacy mode stays in this page. The default opens another for frames, and the app has none.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary ?? ''}`)
    );
}

/**
 * Fails on any serious axe violation. It looks again until the screen settles, since text that is
 * still fading in has too little contrast. With `SCREENSHOTS_DIR` set, it saves `<name>.png` there.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  try {
    await expect.poll(() => seriousViolations(page), { message: name }).toEqual([]);
  } finally {
    const folder = process.env.SCREENSHOTS_DIR;
    if (folder) await page.screenshot({ path: join(folder, `${name}.png`) });
  }
}
