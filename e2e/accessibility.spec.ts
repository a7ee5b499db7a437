import axe from 'axe-core';
import type { AppDriver } from './support/app-driver';
import { TWO_COLOR_PALETTE } from './support/files';
import { expect, test } from './support/fixtures';
import { createSampleTemplate, openPalettes } from './support/scenarios';

async function expectNoSeriousViolations({ page }: AppDriver, screenName: string): Promise<void> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
  expect.soft(serious, screenName).toEqual([]);
}

/** Taps each button in turn and checks the screen that it leads to. */
async function checkScreensAfterTaps(app: AppDriver, buttonNames: (string | RegExp)[]): Promise<void> {
  for (const name of buttonNames) {
    await app.tapButton(name);
    await expectNoSeriousViolations(app, `after tapping ${name}`);
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds nothing serious in ${colorScheme} mode`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('on the Workspace and Options', async ({ app }) => {
      await expectNoSeriousViolations(app, 'empty Workspace');
      await app.openSample();
      await checkScreensAfterTaps(app, ['Reset', 'Options', /^Palette: /]);
      for (const tab of ['Colours', 'Picture', 'Size']) {
        await app.tapControl('tab', tab);
        await expectNoSeriousViolations(app, tab);
      }
    });

    test('on the Template view and its sheets', async ({ app }) => {
      await createSampleTemplate(app);
      await checkScreensAfterTaps(app, [
        'Share',
        'Save image',
        'Close',
        'Print',
        'Close',
        'Real size',
        'Close',
        'Save',
      ]);
    });

    test('on Edit, Shopping, Build and Saved templates', async ({ app }) => {
      await createSampleTemplate(app);
      await checkScreensAfterTaps(app, [
        'Edit',
        'More',
        /^Replace/,
        'Close',
        'Back',
        'Shopping',
        'Back',
        'Build',
      ]);
      await app.tapControl('radio', 'By row');
      await checkScreensAfterTaps(app, ['Row done', 'Previous row', 'Back', 'Back', 'Saved', 'Start blank']);
    });

    test('on Settings, Palettes, My stock and About', async ({ app }) => {
      await openPalettes(app);
      await app.pickFile('Import', TWO_COLOR_PALETTE);
      await checkScreensAfterTaps(app, [
        /^Craft: /,
        'Close',
        'Add palette',
        'Hama Midi',
        'Add colour',
        'Save colour',
        'Close',
        'My stock',
      ]);
      await checkScreensAfterTaps(app, ['All off', 'Back', 'Back', 'Back', 'About']);
    });
  });
}
