export { CrashScreen as ErrorBoundary } from '../screens/root/crash-screen';
export { RootLayout as default } from '../screens/root/root-layout';

/** Keeps the Workspace at the bottom of the navigation stack after a reload on any route. */
export const unstable_settings = { anchor: 'index' };
