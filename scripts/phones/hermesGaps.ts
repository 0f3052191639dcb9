import ts from 'typescript';

// Built-ins that compile but that Hermes lacks, or has only in some versions, and that Expo does not supply.
const GLOBAL_GAPS = new RegExp(
  '^(Intl\\.(DisplayNames|DurationFormat|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter|supportedValuesOf)' +
    '|(Object|Map)\\.groupBy|Array\\.fromAsync|Promise\\.try|RegExp\\.escape|Uint8Array\\.from(Base64|Hex)' +
    '|(crypto|Atomics|Iterator|Temporal|WebAssembly|localStorage)\\..*)$',
);
const METHOD_GAPS = /^(toSorted|isWellFormed|toWellFormed|isSubsetOf|isSupersetOf|symmetricDifference|throwIfAborted)$/;
const CLASS_GAPS = /^(CompressionStream|DecompressionStream|DOMParser|FinalizationRegistry|SharedArrayBuffer|Worker)$/;

/** Where a source file uses one of them, as `path:line name`. */
export function hermesGaps(path: string, code: string): string[] {
  const file = ts.createSourceFile(path, code, ts.ScriptTarget.Latest, true);
  const found: string[] = [];
  const note = (node: ts.Node, name: string): void =>
    void found.push(`${path}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1} ${name}`);
  const visit = (node: ts.Node): void => {
    if (ts.isPropertyAccessExpression(node)) {
      if (METHOD_GAPS.test(node.name.text)) note(node, node.name.text);
      else if (ts.isIdentifier(node.expression) && GLOBAL_GAPS.test(node.getText())) note(node, node.getText());
    }
    if (ts.isNewExpression(node) && CLASS_GAPS.test(node.expression.getText())) note(node, node.expression.getText());
    ts.forEachChild(node, visit);
  };
  visit(file);
  return found;
}
