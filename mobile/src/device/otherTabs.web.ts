/** Calls `listener` when the app in another tab saves the record `key`. */
export function onChangeElsewhere(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => event.key === key && listener());
}
