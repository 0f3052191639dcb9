/** NetInfo's web build listens to `navigator.connection`, which stays silent when a browser goes back online. */
export function watchConnection(listener: (online: boolean) => void): () => void {
  const tell = (): void => listener(navigator.onLine);
  const events = ['online', 'offline'];
  for (const event of events) window.addEventListener(event, tell);
  tell();
  return () => events.forEach((event) => window.removeEventListener(event, tell));
}
