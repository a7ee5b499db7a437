import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createIncomingFile } from '../../support/test-device';
import { pressButtons, pressControl, typeText } from '../support/interactions';
import { renderApp, renderTemplate } from '../support/render-app';

describe('Saved templates', () => {
  it('opens a template after a restart', async () => {
    const { device } = await renderTemplate();
    await pressButtons('Save', 'Save');
    screen.unmount();
    await renderApp({ device, initialUrl: '/saved' });
    await pressButtons('Halves');
    expect(screen.getByLabelText('Pattern grid, 16 by 16, in dots')).toBeVisible();
  });

  it('shows the empty state after the last template is deleted', async () => {
    await renderTemplate();
    await pressButtons('Save', 'Save', 'Back', 'Saved');
    await pressButtons('More for Halves', 'Delete', 'Delete');
    expect(screen.getByText('No saved templates yet')).toBeVisible();
  });

  it('starts a blank template with a size whose field still has focus', async () => {
    await renderApp({ initialUrl: '/saved' });
    await pressButtons('Start blank');
    await typeText('Columns', '40');
    await pressButtons('Start drawing');
    expect(screen.getByLabelText('Pattern grid, 40 by 29, in dots')).toBeVisible();
  });
});

describe('Palettes', () => {
  it('dismisses the keyboard, which would cover the colour editor', async () => {
    await renderApp({ initialUrl: '/palette?id=hama-midi' });
    await typeText('Search colours', 'White');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await pressButtons(/01 White/);
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('imports a file from the document picker', async () => {
    const { device } = await renderApp({ initialUrl: '/palettes' });
    device.setPickedDocument(createIncomingFile('Mono.hex', '000000\nFFFFFF\n'));
    await pressButtons('Import', 'Add palette');
    expect(screen.getByRole('button', { name: 'Mono' })).toBeVisible();
  });

  it('copies a built-in palette when a colour is disabled', async () => {
    await renderApp({ initialUrl: '/palettes' });
    await pressButtons('Hama Midi');
    await pressControl('switch', /01 White/);
    expect(screen.getByText('Hama Midi (custom)')).toBeVisible();
  });

  it('removes a colour from the stock', async () => {
    await renderApp({ initialUrl: '/stock?id=hama-midi' });
    await pressControl('checkbox', /01 White/);
    expect(screen.getByRole('checkbox', { name: /01 White/ })).not.toBeChecked();
  });
});

describe('Settings', () => {
  it('keeps a change after a restart', async () => {
    const { device } = await renderApp({ initialUrl: '/settings' });
    await pressControl('radio', 'Letter');
    screen.unmount();
    await renderApp({ device, initialUrl: '/settings' });
    expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
  });

  it('links to the privacy statement', async () => {
    await renderApp();
    await pressButtons('Settings', 'About');
    expect(screen.getByText(/This app collects no data/)).toBeVisible();
  });
});
