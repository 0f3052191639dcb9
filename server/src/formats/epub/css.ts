import { generate, parse, walk, type Atrule, type CssNode, type Declaration, type Rule, type Value } from 'css-tree';
import { badFile } from '../zip/refusals';
import { CSS_AT_RULES, CSS_FAMILIES, CSS_FUNCTIONS } from './allowed';
import { MAX_DEPTH } from './limits';

export interface CssContext {
  /** The file that the CSS is written in. */
  path: string;
  /** Whether font sizes are to follow the reader's choice. A fixed page keeps them. */
  reflows: boolean;
  /** What a picture's or font's URL becomes; undefined leaves it out. */
  url(url: string, from: string): string | undefined;
  /** An imported sheet, unless it is not in the book or has been imported already. */
  sheet?(url: string, from: string): { path: string; text: string } | undefined;
}

const REMS: Record<string, number> = {
  px: 1 / 16,
  pt: 1 / 12,
  pc: 1,
  in: 6,
  cm: 6 / 2.54,
  mm: 6 / 25.4,
  q: 6 / 101.6,
};
const KEYWORD_REMS = new Map(
  Object.entries({
    'xx-small': 0.6,
    'x-small': 0.75,
    small: 0.89,
    medium: 1,
    large: 1.2,
    'x-large': 1.5,
    'xx-large': 2,
    'xxx-large': 3,
  }),
);
const SIZES_TEXT = ['font', 'font-size', 'line-height'];
const OLD_WRITING_MODES: Record<string, string> = {
  'tb-rl': 'vertical-rl',
  tb: 'vertical-rl',
  'lr-tb': 'horizontal-tb',
};
const PARSING = { parseCustomProperty: true, positions: false };

function checkDepth(css: string, path: string): void {
  let depth = 0;
  for (const [bracket] of css.matchAll(/[{}()]/g)) {
    depth = Math.max(0, depth + ('{('.includes(bracket) ? 1 : -1));
    if (depth > MAX_DEPTH) {
      throw badFile('too_deep', `The styles in "${path}" are nested too deeply: the limit is ${MAX_DEPTH} levels.`);
    }
  }
}

function makeRelative(value: Value): void {
  value.children = value.children.map((node): CssNode => {
    let rems: number | undefined;
    if (node.type === 'Dimension') rems = Number(node.value) * (REMS[node.unit.toLowerCase()] ?? NaN);
    if (node.type === 'Identifier') rems = KEYWORD_REMS.get(node.name.toLowerCase());
    return rems ? { type: 'Dimension', value: String(Number(rems.toFixed(4))), unit: 'rem' } : node;
  });
}

/** Rewrites the value's URLs, and says whether all of it is allowed. */
function admit(value: CssNode, context: CssContext): boolean {
  let allowed = true;
  walk(value, (node) => {
    if (node.type === 'Raw' && node.value.trim()) allowed = false;
    if (node.type === 'Function' && !CSS_FUNCTIONS.has(node.name.toLowerCase())) allowed = false;
    if (node.type === 'Url' && allowed) {
      const url = /^#[\w.:-]+$/.test(node.value) ? node.value : context.url(node.value, context.path);
      if (url) node.value = url;
      else allowed = false;
    }
  });
  return allowed;
}

/** A font's sources stand or fall one by one. */
function fontSources(value: Value, context: CssContext): string {
  const sources: CssNode[][] = [[]];
  value.children.forEach((node) => (node.type === 'Operator' ? sources.push([]) : sources.at(-1)!.push(node)));
  return sources
    .filter((nodes) => nodes.length && nodes.every((node) => admit(node, context)))
    .map((nodes) => nodes.map((node) => generate(node)).join(' '))
    .join(',');
}

function cleanDeclaration({ property: written, value, important }: Declaration, context: CssContext): string {
  const custom = /^--[\w-]+$/.test(written);
  const property = custom ? written : written.toLowerCase().replace(/^-(epub|webkit)-/, '');
  // The Viewer's own settings are custom properties too.
  const known = custom
    ? !/^--(RS|USER)__/.test(written)
    : /^[a-z-]+$/.test(property) && CSS_FAMILIES.has(property.split('-')[0]!);
  if (!known || value.type !== 'Value') return '';
  if (context.reflows && SIZES_TEXT.includes(property)) makeRelative(value);

  let text = property === 'src' ? fontSources(value, context) : admit(value, context) ? generate(value) : '';
  if (!text || (context.reflows && property === 'position' && /fixed|sticky/i.test(text))) return '';
  if (property === 'writing-mode' && Object.hasOwn(OLD_WRITING_MODES, text)) text = OLD_WRITING_MODES[text]!;
  const ending = important ? '!important;' : ';';
  if (/^text-combine(-horizontal)?$/.test(property)) {
    return `text-combine-upright:${text === 'none' ? text : 'all'}${ending}`;
  }
  // WebKit still knows some of these only by their prefixed names.
  const prefixed = /^-(epub|webkit)-/i.test(written) ? `-webkit-${property}:${text}${ending}` : '';
  return `${prefixed}${property}:${text}${ending}`;
}

function cleanRule({ prelude, block }: Rule, context: CssContext): string {
  if (prelude.type === 'Raw') return '';
  let readable = true;
  walk(prelude, (node) => {
    if (node.type === 'Raw') readable = false;
    if (node.type === 'TypeSelector') node.name = node.name.replace(/^.*\|/, '');
    if (node.type === 'AttributeSelector') {
      node.name.name = node.name.name.replace(/^(epub|ops|\*)(\||\\:)type$/, 'data-epub-type').replace(/^.*\|/, '');
    }
  });
  const body = readable ? cleanAll(block.children, context) : '';
  return body && `${generate(prelude)}{${body}}`;
}

function inlineImport({ prelude }: Atrule, context: CssContext): string {
  if (prelude?.type !== 'AtrulePrelude') return '';
  const [target, ...conditions] = prelude.children.toArray();
  const sheet = (target?.type === 'Url' || target?.type === 'String') && context.sheet?.(target.value, context.path);
  if (!sheet) return '';
  const css = cleanStyleSheet(sheet.text, { ...context, path: sheet.path });
  const media = conditions.find((node) => node.type === 'MediaQueryList');
  return media && isPlainCondition(media) ? `@media ${generate(media)}{${css}}` : css;
}

const isPlainCondition = (prelude: CssNode): boolean =>
  /^[\w\s(),.:/<>=-]*$/.test(generate(prelude)) && !/url\(/i.test(generate(prelude));

function cleanAtRule(rule: Atrule, context: CssContext): string {
  const name = rule.name.toLowerCase();
  if (name === 'import') return inlineImport(rule, context);
  if (!CSS_AT_RULES.has(name) || !rule.block || (rule.prelude && !isPlainCondition(rule.prelude))) return '';
  const body = cleanAll(rule.block.children, context);
  return body && `@${name} ${rule.prelude ? generate(rule.prelude) : ''}{${body}}`;
}

function cleanAll(nodes: Iterable<CssNode>, context: CssContext): string {
  let css = '';
  for (const node of nodes) {
    if (node.type === 'Declaration') css += cleanDeclaration(node, context);
    else if (node.type === 'Rule') css += cleanRule(node, context);
    else if (node.type === 'Atrule') css += cleanAtRule(node, context);
  }
  return css;
}

function clean(css: string, kind: 'stylesheet' | 'declarationList', context: CssContext): string {
  checkDepth(css, context.path);
  const tree = parse(css, { ...PARSING, context: kind });
  return tree.type === 'StyleSheet' || tree.type === 'DeclarationList' ? cleanAll(tree.children, context) : '';
}

/** Writes the sheet anew from what is allowed in it, with its imports in place. */
export const cleanStyleSheet = (css: string, context: CssContext): string => clean(css, 'stylesheet', context);

/** The same for a `style` attribute. */
export const cleanStyle = (css: string, context: CssContext): string => clean(css, 'declarationList', context);
