import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { runKeyAction, type KeyActions } from './keys';

/** Binds shortcuts for the focused screen, except while typing or while over `ownModalCount` modals are open. */
export function useShortcuts(actions: KeyActions, ownModalCount = 0): void {
  const isFocused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const isTyping = event.target instanceof HTMLInputElement;
    if (!isTyping && document.querySelectorAll('[aria-modal]').length <= ownModalCount)
      runKeyAction(actions, event);
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return;
    const abortController = new AbortController();
    document.addEventListener('keydown', (event) => onKey(event), abortController);
    return () => abortController.abort();
  }, [isFocused]);
}
