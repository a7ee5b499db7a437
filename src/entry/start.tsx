import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { Device } from '../device/device';
import { initializeApp } from '../state/startup';
import { makeStore } from '../state/store';

export function start(device: Device): void {
  const store = makeStore(device);
  const routes = require.context('../app');
  void store.dispatch(initializeApp());
  registerRootComponent(function App(): ReactNode {
    return (
      <Provider store={store}>
        <ExpoRoot context={routes} />
      </Provider>
    );
  });
}
