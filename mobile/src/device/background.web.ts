/** A browser runs nothing for a page that is closed. */
export function repeatInBackground(_chore: () => Promise<void>): void {}
