/** Has the browser keep the app's files, so that it opens with no connection. */
export function enableOfflineStart(): void {
  // Browsers offer service workers only on HTTPS and localhost.
  if (__DEV__ || !navigator.serviceWorker) return;
  navigator.serviceWorker.register("/app/service-worker.js").catch(console.warn);
}
