import type { AppDriver } from './support/app-driver';
import { createTextFile } from './support/files';
import { expect, test } from './support/fixtures';
import { createHalvesTemplate, importPalette } from './support/scenarios';

const STOCK_FILE = createTextFile(
  'My box.csv',
  'code,name,hex,quantity\nK,Black,#000000,100\nW,White,#FFFFFF,500\n',
);

async function openStock(app: AppDriver): Promise<void> {
  await app.openOptions('Colours');
  await app.tapButton('My stock');
}

test('a conversion uses only the ticked colours', async ({ app }) => {
  await app.openSample();
  await openStock(app);
  await app.tapButton('All off');
  await app.tapControl('checkbox', '04 Orange');
  await app.restart();
  await app.tapControl('checkbox', '08 Blue');
  await app.goBack();
  await app.createTemplate();
  expect((await app.chartRows.allTextContents()).sort()).toEqual([
    expect.stringContaining('Orange'),
    expect.stringContaining('Blue'),
  ]);
});

test('a mosaic made within a LEGO Art set needs no purchases', async ({ app }) => {
  await app.openSample();
  await app.openOptions();
  await app.selectPalette('LEGO');
  await app.enterValue('Columns', 48);
  await app.closeOptions();
  await openStock(app);
  await app.tapButton('Add a set');
  await app.tapButton(/^31198/);
  await app.restart();
  await app.goBack();
  await app.createTemplate();
  await expect(app.getText('Total 2,304 studs')).toBeVisible();
  await app.tapButton('Shopping');
  await expect(app.getText('Nothing to buy.')).toBeVisible();
});

test('the preview reports how many pieces are missing', async ({ app }) => {
  await importPalette(app, STOCK_FILE);
  await app.openSample();
  await app.openOptions('Colours');
  await app.setSwitch('Stay within my stock', true);
  await expect(app.previewSummary).toContainText('Your stock is 2,764 beads short');
});

test('the shopping list subtracts a typed quantity', async ({ app }) => {
  await createHalvesTemplate(app);
  await app.tapButton('Shopping');
  await app.tapButton('My stock');
  await app.tapControl('radio', 'How many');
  await app.enterValue('Quantity of 01 White', 100);
  await app.goBack();
  await app.restart();
  await expect(app.getControl('checkbox', /^01 White/)).toContainText(
    '1 bag (28 beads), on top of 100 in stock',
  );
});

test('finishing a build deducts the pieces used', async ({ app }) => {
  await importPalette(app, STOCK_FILE);
  await createHalvesTemplate(app);
  await app.tapButton('Build');
  await app.tapButton('Colour done');
  await app.restart();
  await app.tapButton('Colour done');
  await app.tapButton('Deduct from stock');
  await app.goBack();
  await app.tapButton('Shopping');
  await app.tapButton('My stock');
  await app.tapControl('radio', 'How many');
  await expect(app.getControl('textbox', 'Quantity of W White')).toHaveValue('372');
  await expect(app.getControl('textbox', 'Quantity of K Black')).toHaveValue('0');
});

for (const [choice, expectedCount] of [
  ['All 256', 256],
  ['Only the 156 missing', 156],
] as const) {
  test(`"${choice}" sets the size of a part list`, async ({ app }) => {
    await app.openOptions();
    await app.selectPalette('LEGO');
    await app.tapButton('Done');
    await createHalvesTemplate(app);
    await app.tapButton('Shopping');
    await app.tapButton('My stock');
    await app.tapControl('radio', 'How many');
    await app.enterValue('Quantity of 1 White', 100);
    await app.goBack();
    await app.tapButton('Share');
    await app.tapButton('Export BrickLink wanted list');
    const quantities = (await app.downloadFile(choice)).buffer.toString().matchAll(/<MINQTY>(\d+)/g);
    expect([...quantities].reduce((sum, [, quantity]) => sum + Number(quantity), 0)).toBe(expectedCount);
  });
}
