/** Lets the page open without a network. The worker caches the build's files, and no data. */
export function registerOfflineShell(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // A browser may refuse, as in a private window; the app then only needs a network to start.
  const register = () => void navigator.serviceWorker.register('/app/sw.js').catch(() => undefined);
  if (document.readyState === 'complete') register();
  else window.addEventListener('load', register);
}
