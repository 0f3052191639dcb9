/** Has `public/offline.js` keep a copy of the app. If that fails, the next visit tries again. */
export function prepareOfflineStart(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/app/offline.js', { scope: '/app' }).catch(Boolean);
}
