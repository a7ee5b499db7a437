import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressAndroidBack, pressButtons, typeText } from '../support/interactions';
import { renderApp, renderTemplate } from '../support/render-app';

describe('the back button', () => {
  it('returns to the previous screen', async () => {
    const app = await renderTemplate();
    await pressAndroidBack();
    expect(app.getPathname()).toBe('/');
  });

  it('closes a sheet without leaving its screen', async () => {
    const app = await renderTemplate();
    await pressButtons('Share');
    await pressAndroidBack();
    expect(screen.queryByText('Export PDF')).toBeNull();
    expect(app.getPathname()).toBe('/template');
  });

  it('closes Options', async () => {
    const app = await renderApp();
    await pressButtons('Options');
    expect(app.getPathname()).toBe('/options');
    await pressAndroidBack();
    expect(app.getPathname()).toBe('/');
  });

  it('asks before discarding typed text', async () => {
    await renderApp({ initialUrl: '/palette?id=nabbi' });
    await pressButtons('Add colour');
    await typeText('Name', 'Rust');
    await pressAndroidBack();
    expect(screen.getByText('Discard what you typed?')).toBeVisible();
  });

  it('closes only the topmost of two sheets', async () => {
    await renderApp({ initialUrl: '/palette?id=hama-midi' });
    await pressButtons(/01 White/, 'Delete');
    await pressAndroidBack();
    expect(screen.queryByText('Cancel')).toBeNull();
    expect(screen.getByText('Edit colour')).toBeVisible();
  });
});
