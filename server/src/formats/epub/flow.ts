import type { Direction, WritingMode } from '@library/domain/book';
import { generate, parse, type CssNode, type Rule } from 'css-tree';
import { words } from './source';
import type { Tag } from './tree';

/** Which way a document's text runs. */
export interface Flow {
  direction: Direction;
  writingMode: WritingMode;
}

export interface FlowRule {
  selectors: CssNode[][];
  declarations: string;
}

const SETS_FLOW = /(^|[;{])(writing-mode|direction):/;
const RIGHT_TO_LEFT = /^(ar|ckb|dv|fa|he|iw|ps|sd|syr|ug|ur|yi)(-(?!latn|cyrl)|$)|-(arab|hebr)\b/i;

export const directionOfLanguage = (language: string): Direction => (RIGHT_TO_LEFT.test(language) ? 'rtl' : 'ltr');

/** The rules of a sanitised sheet that set a writing mode or direction. */
export function flowRules(css: string): FlowRule[] {
  const sheet = SETS_FLOW.test(css) ? parse(css, { parseValue: false }) : undefined;
  const rulesIn = (nodes: Iterable<CssNode>): Rule[] =>
    [...nodes].flatMap((node) => {
      const onScreen = node.type === 'Atrule' && node.prelude && /^(all|screen)\b/.test(generate(node.prelude));
      return onScreen ? rulesIn(node.block?.children ?? []) : node.type === 'Rule' ? [node] : [];
    });
  return rulesIn(sheet?.type === 'StyleSheet' ? sheet.children : []).flatMap(({ prelude, block }) => {
    const declarations = generate(block);
    if (prelude.type !== 'SelectorList' || !SETS_FLOW.test(declarations)) return [];
    const selectors = prelude.children.toArray().map((one) => (one.type === 'Selector' ? one.children.toArray() : []));
    return [{ selectors, declarations }];
  });
}

function describes(piece: CssNode, { name, attributes }: Tag): boolean {
  if (piece.type === 'TypeSelector') return piece.name.toLowerCase() === name;
  if (piece.type === 'ClassSelector') return words(attributes.class).includes(piece.name);
  if (piece.type === 'IdSelector') return attributes.id === piece.name;
  return piece.type === 'Combinator' || (piece.type === 'PseudoClassSelector' && piece.name === 'root');
}

/** The flow that `<html>` and `<body>` are given by their attributes and styles. The more specific rule wins. */
export function flowOf(roots: Tag[], rules: FlowRule[], language: string): Flow {
  const applying = rules
    .flatMap(({ selectors, declarations }) =>
      selectors
        .filter((pieces) => pieces.every((piece) => roots.some((root) => describes(piece, root))))
        .map((pieces) => ({ declarations, weight: pieces.filter(({ type }) => type !== 'TypeSelector').length })),
    )
    .sort((one, other) => one.weight - other.weight);
  const said = [
    `direction:${directionOfLanguage(language)}`,
    ...roots.map(({ attributes }) => `direction:${attributes.dir?.toLowerCase()}`),
    ...applying.map(({ declarations }) => declarations),
    ...roots.map(({ attributes }) => attributes.style),
  ].join(';');
  const last = (pattern: RegExp): string | undefined => [...said.matchAll(pattern)].at(-1)?.[1];
  return {
    direction: last(/(?:^|[;{])direction:(ltr|rtl)/g) as Direction,
    writingMode: (last(/writing-mode:(horizontal-tb|vertical-rl|vertical-lr)/g) ?? 'horizontal-tb') as WritingMode,
  };
}
