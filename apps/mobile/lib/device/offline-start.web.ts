/** Has the browser keep the app itself. Browsers offer this on https and on localhost only. */
export function prepareOfflineStart(): void {
  navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
}
