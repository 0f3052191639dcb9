/** An installed app needs no network to start. */
export function prepareOfflineStart(): void {}
