import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButtons, pressControl, submitText } from '../support/interactions';
import { renderApp } from '../support/render-app';

describe('Workspace', () => {
  it('starts with the prompt and Undo disabled', async () => {
    await renderApp();
    expect(screen.getByText('Tap to choose a picture')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('opens the system settings after photo access is denied', async () => {
    const { device } = await renderApp();
    device.setPickedPicture('denied');
    await pressButtons('Tap to choose a picture', 'Open system settings');
    expect(device.systemSettingsOpenCount).toBe(1);
  });

  it('shows the reason when a picture cannot be decoded', async () => {
    const { device } = await renderApp();
    device.setPickedPicture({ name: 'Cat.heic', decode: () => Promise.reject(new Error('It is damaged.')) });
    await pressButtons('Tap to choose a picture');
    expect(screen.getByText("Couldn't open this image")).toBeOnTheScreen();
    expect(screen.getByText('It is damaged.')).toBeOnTheScreen();
  });

  it('undoes a zoom', async () => {
    await renderApp();
    await pressButtons('Try a sample', 'Zoom in');
    expect(screen.getByText('1.4×')).toBeVisible();
    await pressButtons('Undo');
    expect(screen.getByText('1.0×')).toBeVisible();
  });

  it('is the fallback for an unknown link', async () => {
    const app = await renderApp({ initialUrl: '/unknown' });
    expect(app.getPathname()).toBe('/');
  });
});

describe('Options', () => {
  it('sets the size of the created template', async () => {
    await renderApp();
    await pressButtons('Try a sample', 'Options');
    await submitText('Columns', '20');
    await pressButtons('Done', 'Create');
    expect(screen.getByLabelText('Pattern grid, 20 by 15, in dots')).toBeVisible();
  });

  it.each([
    ['Colours', 'Dithering'],
    ['Picture', 'Brightness'],
    ['Size', 'Pitch in mm'],
  ])('renders the %s tab', async (tab, expectedText) => {
    await renderApp();
    await pressButtons('Try a sample', 'Options');
    await pressControl('tab', tab);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('lets a screen reader adjust the slider', async () => {
    await renderApp();
    await pressButtons('Options');
    const slider = screen.getByLabelText('Columns slider');
    // iOS derives the Adjustable trait from this value, and not from `role="slider"`.
    expect(slider).toHaveProp('accessibilityRole', 'adjustable');
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(screen.getByLabelText('Columns')).toHaveDisplayValue('64');
  });

  it('is shown beside the canvas on a tablet', async () => {
    await renderApp({ windowSize: { width: 1024, height: 768 } });
    expect(screen.getByRole('tab', { name: 'Basics' })).toBeVisible();
    expect(screen.getByText('Tap to choose a picture')).toBeVisible();
  });
});
