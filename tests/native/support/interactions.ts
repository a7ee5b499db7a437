import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, type Role } from 'react-native';

type HostElement = ReturnType<typeof screen.getByRole>;

/** Fake time: several animation frames, and less than any toast's duration. */
const FLUSH_INTERVAL_MS = 50;
const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } },
  persist: (): void => undefined,
};

const measuredViews = new WeakSet<HostElement>();

function listHostViews(): HostElement[] {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

/** A string outside `Text` renders in a browser and under Jest, but not on a phone. */
function assertNoBareStrings(views: HostElement[]): void {
  const children = views.filter(({ type }) => String(type) !== 'Text').flatMap((view) => view.children);
  const bareString = children.find((child) => typeof child === 'string');
  if (bareString) throw new Error(`"${bareString}" is rendered outside <Text>.`);
}

/** Runs pending promises and timers. Jest has no layout engine, so each new view also gets `LAYOUT_EVENT`. */
export async function flushUpdates(): Promise<void> {
  for (;;) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_INTERVAL_MS));
    const hostViews = listHostViews();
    assertNoBareStrings(hostViews);
    const views = hostViews.filter((view) => view.props.onLayout && !measuredViews.has(view));
    if (views.length === 0) return;
    await act(async () => {
      for (const view of views) {
        measuredViews.add(view);
        view.props.onLayout(LAYOUT_EVENT);
      }
    });
  }
}

/** Presses the last match, which is in the topmost sheet if one is open. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  const controls = screen.getAllByRole(role, { name });
  fireEvent.press(controls[controls.length - 1], { nativeEvent: {} });
  await flushUpdates();
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl('button', name);
}

/** Replaces the text of the field `label`. As on a phone, later presses do not blur the field. */
export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function submitText(label: string, text: string): Promise<void> {
  await typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await flushUpdates();
}

export async function pressAndroidBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}
