import { PDFDocument } from '@cantoo/pdf-lib';
import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButtons, pressControl, typeText } from '../support/interactions';
import { renderApp, renderTemplate } from '../support/render-app';

describe('Template view', () => {
  it('shows the colour counts', async () => {
    await renderTemplate();
    expect(screen.getAllByText('128')).toHaveLength(2);
    expect(screen.getByText('Total 256 beads')).toBeVisible();
  });

  it('adds a saved template to the list', async () => {
    await renderTemplate();
    await pressButtons('Save');
    await typeText('Name', 'Fox');
    await pressButtons('Save', 'Back', 'Saved');
    expect(screen.getByRole('button', { name: 'More for Fox' })).toBeVisible();
  });

  it('previews the printed pages', async () => {
    await renderTemplate();
    await pressButtons('Print');
    expect(screen.getByLabelText('Preview of the page')).toBeVisible();
  });

  it('sends the PDF to the printer', async () => {
    const { device } = await renderTemplate();
    await pressButtons('Share', 'Print');
    expect(device.printedFiles.map(({ name }) => name)).toEqual(['Halves.pdf']);
  });
});

// jest-expo installs Expo's UTF-8-only `TextDecoder`, so these also catch a writer that needs another encoding.
describe('exports', () => {
  it('shares a PDF with a chart page and a grid page', async () => {
    const { device } = await renderTemplate();
    await pressButtons('Share', 'Export PDF');
    const pdf = await PDFDocument.load(device.sharedFiles[0].bytes, { parseSpeed: Infinity });
    expect(pdf.getPageCount()).toBe(2);
  });

  it.each([
    ['Sample.lmi', /^Perler/, /^Export LMI/],
    ['Sample colour chart.png', /^Perler/, /^Save colour chart image/],
    ['Sample.oxs', /^DMC/, /^Export .*OXS/],
    ['Sample.schem', /^Minecraft/, /^Export .*schem/i],
  ])('shares %s', async (expectedName, palette, action) => {
    const { device } = await renderApp();
    await pressButtons('Options', /^Palette: /);
    await pressControl('radio', palette);
    await pressButtons('Done', 'Try a sample', 'Create', 'Share', action);
    expect(device.sharedFiles.map(({ name }) => name)).toEqual([expectedName]);
  });
});

describe('Edit', () => {
  it('updates the chart after a colour is removed', async () => {
    await renderTemplate();
    await pressButtons('Edit', 'More', /^Remove /, 'Back');
    expect(screen.getByText('1 colour')).toBeVisible();
  });
});

describe('Build', () => {
  it('ticks off a colour', async () => {
    await renderTemplate();
    await pressButtons('Build', 'Colour done');
    expect(screen.getByText('50% built · 128 beads to go')).toBeVisible();
  });

  it('keeps the screen awake only while it is open', async () => {
    const { device } = await renderTemplate();
    await pressButtons('Build');
    expect(device.wakeLockCount).toBe(1);
    await pressButtons('Back');
    expect(device.wakeLockCount).toBe(0);
  });
});

describe('Shopping list', () => {
  it('ticks off a bought colour', async () => {
    await renderTemplate();
    await pressButtons('Shopping');
    await pressControl('checkbox', /Black/);
    expect(screen.getByRole('checkbox', { name: /Black/ })).toBeChecked();
  });
});
