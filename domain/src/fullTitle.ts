/** A title with its volume, which is what tells the works of a series apart. */
export function fullTitle({ title, volume }: { title: string; volume: string }): string {
  if (!volume) return title;
  return `${title}, ${/^\d/.test(volume) ? 'vol. ' : ''}${volume}`;
}
