/** "1,204". */
export const figure = (count: number): string => count.toLocaleString('en');

/** "1 copy", "1,204 results". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${figure(count)} ${count === 1 ? one : many}`;
}
