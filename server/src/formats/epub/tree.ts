import type { Reference } from './source';

/** An element that has passed the sanitiser. Text is a plain string. */
export interface Tag {
  name: string;
  attributes: Record<string, string>;
  children: Content[];
  /** Where in the book it leads. That becomes its `href` once the book is split. */
  link?: Reference;
}
export type Content = Tag | string;

export const nameSet = (names: string): Set<string> => new Set(names.trim().split(/\s+/));

export const tag = (name: string, attributes: Tag['attributes'] = {}, children: Content[] = []): Tag => ({
  name,
  attributes,
  children,
});

export const isHeading = ({ name }: Tag): boolean => /^h[1-6]$/.test(name);

export const textOf = (content: Content): string =>
  typeof content === 'string' ? content : content.children.map(textOf).join('');

/** Calls `visit` for `root` and each element in it, in document order. `ancestors` is reused between calls. */
export function walk(root: Tag, visit: (element: Tag, ancestors: Tag[]) => void, ancestors: Tag[] = []): void {
  visit(root, ancestors);
  ancestors.push(root);
  for (const child of root.children) if (typeof child !== 'string') walk(child, visit, ancestors);
  ancestors.pop();
}

const VOID = nameSet('br col hr img link meta wbr');
const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const escaped = (text: string): string => text.replace(/[&<>"]/g, (character) => ESCAPES[character]!);

/** Markup that reads alike as HTML and as XML, which general serializers do not write. */
export function serialize(content: Content): string {
  if (typeof content === 'string') return escaped(content);
  let markup = `<${content.name}`;
  for (const name in content.attributes) markup += ` ${name}="${escaped(content.attributes[name]!)}"`;
  if (VOID.has(content.name)) return `${markup}/>`;
  markup += '>';
  for (const child of content.children) markup += serialize(child);
  return `${markup}</${content.name}>`;
}
