import { Platform } from 'react-native';

/** Keyed like "ArrowLeft", "b", "mod+z" or "mod+shift+z", where mod is Control or Command. */
export type KeyActions = Partial<Record<string, () => unknown>>;

const ARROWS = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

export function bindArrowKeys(move: (direction: { x: number; y: number }) => unknown): KeyActions {
  return Object.fromEntries(Object.entries(ARROWS).map(([key, direction]) => [key, () => move(direction)]));
}

export function runKeyAction(actions: KeyActions, event: KeyboardEvent): void {
  const key = event.key.length === 1 ? event.key.toLowerCase() : event.key;
  const modifiers = event.ctrlKey || event.metaKey ? `mod+${event.shiftKey ? 'shift+' : ''}` : '';
  const action = actions[modifiers + key];
  if (!action || event.altKey || event.defaultPrevented) return;
  event.preventDefault();
  action();
}

/** Returns the `onKeyDown` prop for `actions` on the web, and no props on native. */
export function getKeyboardProps(actions: KeyActions): object {
  return Platform.OS === 'web' ? { onKeyDown: (event: KeyboardEvent) => runKeyAction(actions, event) } : {};
}
