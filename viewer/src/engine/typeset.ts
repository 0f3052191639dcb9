import type { BookPart } from '@library/domain/book';
import type { Look } from '../protocol';
import { getStyle } from './fit';

/** Sets the reader's choices on a reflowing part, as the variables that Readium CSS reads. */
export function applyLook(root: HTMLElement, part: BookPart, look: Look, columns: number): void {
  const vertical = part.writingMode !== 'horizontal-tb';
  const { colors } = look;
  const settings = {
    '--viewer-writing': part.writingMode,
    '--viewer-direction': vertical ? 'ltr' : part.direction,
    '--RS__colCount': columns,
    '--RS__colWidth': vertical ? '100vh' : columns > 1 ? 'auto' : '100vw',
    '--RS__defaultLineLength': vertical ? '100vh' : `${36 * look.fontSize + 2 * look.margin}px`,
    '--RS__pageGutter': `${vertical ? look.fontSize / 2 : look.margin}px`,
    '--RS__maxMediaHeight': vertical ? '94vh' : '98vh',
    '--RS__maxMediaWidth': vertical ? '98vw' : '100%',
    '--USER__fontSizeImplementation': 'readium-deprecatedFontSize-on',
    '--USER__fontSize': `${look.fontSize}px`,
    // Ruby stands between the lines of vertical text.
    '--USER__lineHeight': look.lineHeight + (vertical ? 0.25 : 0),
    '--USER__bodyHyphens': look.justify ? 'auto' : 'manual',
    '--USER__backgroundColor': colors.page,
    '--USER__textColor': colors.ink,
    '--USER__linkColor': colors.link,
    '--USER__selectionTextColor': colors.ink,
    '--USER__selectionBackgroundColor': colors.selection,
    'text-align': look.justify ? 'justify' : 'start',
    ...(look.fontFamily && { '--USER__fontFamily': look.fontFamily }),
  };
  const declarations = Object.entries(settings)
    .map(([name, value]) => `${name}:${value}`)
    .join(';');
  for (const styled of root.querySelectorAll<HTMLElement>('body [style*="important"]')) {
    // Nothing in a style sheet could outrank it.
    styled.style.cssText = styled.style.cssText.replaceAll('!important', '');
  }
  root.style.cssText = declarations;
  root.dataset.readium = declarations;
  root.toggleAttribute('data-viewer-vertical', vertical);
  root.toggleAttribute('data-viewer-dark', colors.dark);
}

/** Overrules the publisher's alignment of running text, and leaves what is centred or set to the far side alone. */
export function alignText(body: HTMLElement, part: BookPart, justify: boolean): void {
  const contrary = justify ? ['start', part.direction === 'rtl' ? 'right' : 'left'] : ['justify'];
  const blocks = [...body.querySelectorAll<HTMLElement>(justify ? 'p:not(td p)' : 'p, li, dd, div, blockquote')];
  for (const block of blocks.filter((candidate) => contrary.includes(getStyle(candidate).textAlign))) {
    block.style.setProperty('text-align', justify ? 'justify' : 'start', 'important');
  }
}
