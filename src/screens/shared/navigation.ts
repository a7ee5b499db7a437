import { router } from 'expo-router';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Also works after a reload, when the template route is not in the stack. */
export function goBackToTemplate(): void {
  router.dismissTo('/template');
}

export function openPaletteScreen(pathname: '/palette' | '/stock', id: string): void {
  router.navigate({ pathname, params: { id } });
}
