/** Browsers offer service workers only on https and localhost. The development server builds none. */
export async function keepForOffline(): Promise<void> {
  if (!__DEV__ && 'serviceWorker' in navigator) await navigator.serviceWorker.register('/sw.js');
}
