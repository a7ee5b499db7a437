// Only included in release builds: a service worker would serve stale bundles in development.
async function registerWorker() {
  const { serviceWorker, locks } = navigator;
  void locks.request('open-tab', { mode: 'shared' }, () => new Promise(() => {}));
  const registration = await serviceWorker.register('/sw.js');
  const waiting = registration?.waiting;
  // An update evicts chunks that other tabs may still load, so it is activated only when this is the sole tab.
  if (!waiting || (await locks.query()).held.length > 1) return;
  serviceWorker.addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

if ('serviceWorker' in navigator) void registerWorker();
