import { expect, type Page, test } from '@playwright/test';

import { DEVICES } from '../../dev/preview/devices';
import { findLayoutFaults } from './layout/layout-faults';

const STYLE = `<style>
  main { display: grid; place-content: center; width: 192px; height: 192px; font: 14px sans-serif; }
  button { display: block; width: 48px; height: 48px; padding: 0; border: 0; white-space: nowrap; }
  .list { width: 170px; height: 192px; box-sizing: border-box; overflow-y: auto; }
  .list button { width: 100%; border-radius: 24px; }
</style>`;
const ROWS = ['First', 'Second', 'Third', 'Fourth', 'Last']
  .map((name) => `<button>${name}</button>`)
  .join('');

async function findRoundWatchFaults(page: Page, html: string) {
  await page.setContent(`${STYLE}<main>${html}</main>`);
  return findLayoutFaults(page.getByRole('main'), DEVICES['round-192']);
}

const CASES = [
  {
    name: 'a small target',
    html: '<button style="height: 47px">Go</button>',
    expectedFault: '"Go" is only 48 × 47 dp',
  },
  {
    name: 'a control without a name',
    html: '<button></button>',
    expectedFault: 'A 48 × 48 control has no accessible name',
  },
  {
    name: 'small text',
    html: '<p style="font-size: 11px">Tiny</p>',
    expectedFault: '"Tiny" has font size 11',
  },
  {
    name: 'clipped text',
    html: '<p style="width: 30px; overflow: hidden">Overhead</p>',
    expectedFault: '"Overhead" is never fully visible',
  },
  {
    name: 'a broken word',
    html: '<p style="width: 30px; overflow-wrap: anywhere">Overhead</p>',
    expectedFault: '"Overhead" breaks across lines',
  },
  {
    name: 'overlapping text',
    html: '<div>One</div><div style="margin-top: -10px">Two</div>',
    expectedFault: '"One" overlaps "Two"',
  },
  {
    name: 'text wider than its button',
    html: '<button>Overhead</button>',
    expectedFault: '"Overhead" crosses the edge of the background of "Overhead"',
  },
  {
    name: 'text outside the circle',
    html: '<p style="translate: -60px -70px">Corner</p>',
    expectedFault: '"Corner" is never fully visible',
  },
  {
    name: 'a row that cannot reach the centre',
    html: `<div class="list" style="padding-top: 72px">${ROWS}</div>`,
    expectedFault: 'The control "Last" is never fully visible',
  },
];

for (const { name, html, expectedFault } of CASES) {
  test(`the layout check reports ${name}`, async ({ page }) => {
    expect(await findRoundWatchFaults(page, html)).toEqual([expectedFault]);
  });
}

test('the layout check accepts a list whose rows all reach the centre', async ({ page }) => {
  expect(await findRoundWatchFaults(page, `<div class="list" style="padding: 72px 0">${ROWS}</div>`)).toEqual(
    [],
  );
});
