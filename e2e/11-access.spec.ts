import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { tourEveryScreen } from './support/tour';

// The smallest phone and the longer language are where a layout gives way first.
test.use({ viewport: { width: 320, height: 568 }, locale: 'pt-BR' });

test('no screen has a serious accessibility fault or runs off the side', async ({ page, api }) => {
  test.slow();
  const faults = [];
  await tourEveryScreen(page, api, async (screen) => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical') faults.push([screen, id, nodes[0].html]);
    }
    const width = await page.evaluate(() => document.body.scrollWidth);
    if (width > 320) faults.push([screen, 'too wide', width]);
  });
  expect(faults).toEqual([]);
});
