import type { DraftBook } from '../../server/src/demo/eresources/packEpub';
import { numberedChapter } from '../../server/test/support/makeEpub';

const times = (count: number, make: (number: number) => string) =>
  Array.from({ length: count }, (_, at) => make(at + 1)).join('');
const table = (rows: number, columns: number) =>
  `<table>${times(rows, (row) => `<tr>${times(columns, (column) => `<td>row${row}column${column}</td>`)}</tr>`)}</table>`;
const prose = (chapter: number, paragraphs: number) => numberedChapter(chapter, paragraphs).body;

export const PLATE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="600" height="900"><rect width="600" height="900" fill="teal"/></svg>';

const fixedPage = (number: number) => ({
  title: `Plate ${number}`,
  properties: 'rendition:layout-pre-paginated',
  head: '<meta name="viewport" content="width=600, height=900"/>',
  body: `<p style="position:absolute;top:820px;left:400px">Fixed page ${number}</p>`,
});

/** Books of the kinds that readers of other apps complain about. */
export const MADE_BOOKS = {
  'right to left': {
    language: 'ar',
    direction: 'rtl',
    css: 'body { direction: rtl } h1 { position: absolute; left: -999em }',
    chapters: [1, 2].map((chapter) => ({
      title: `الفصل ${chapter}`,
      body:
        '<h1>عنوان</h1>' +
        times(40, (line) => `<p>السطر ${line} من الفصل ${chapter} يجري مع النهر إلى البحر البعيد.</p>`),
    })),
  },
  'vertical with ruby': {
    language: 'ja',
    direction: 'rtl',
    css: 'html { writing-mode: vertical-rl }',
    chapters: [1, 2].map((chapter) => ({
      title: `第${chapter}章`,
      body: times(30, (line) => `<p>${line}行目。<ruby>川<rt>かわ</rt></ruby>は静かに海へと流れていきました。</p>`),
    })),
  },
  'wide tables, code and formulas': {
    chapters: [
      { title: 'Tables', body: table(3, 12) + prose(1, 3) + table(60, 3) + table(60, 9) },
      {
        title: 'Code',
        body: `<pre style="overflow:auto">${times(50, (line) => `${'call(argument); '.repeat(8)}// ${line}\n`)}</pre>`,
      },
      {
        title: 'Formulas',
        body: `<p>Sum</p><math xmlns="http://www.w3.org/1998/Math/MathML" display="block"><mrow>${times(40, (term) => `<mn>${term}</mn><mo>+</mo>`)}</mrow></math>`,
      },
    ],
  },
  'a layout made for one screen': {
    css: 'html, body { height: 100%; overflow: hidden } body { width: 900px }',
    chapters: [
      { title: 'Columns', body: `<div style="column-count:2">${prose(1, 10)}</div>` },
      { title: 'Tall box', body: `<div style="display:inline-block">${prose(2, 10)}</div>` },
      { title: 'Scrolling box', body: `<div style="overflow:auto">${prose(3, 10)}</div>` },
      {
        title: 'Wide box',
        body: `<p style="width:800px">${'wide words '.repeat(30)}</p><p style="white-space:nowrap">${'one line '.repeat(30)}</p>`,
      },
    ],
  },
  'plates, fixed pages and a long chapter': {
    files: { 'plate.svg': PLATE },
    chapters: [
      { title: 'Plates', body: `${times(3, () => '<div><img src="plate.svg" alt=""/></div>')}${prose(1, 2)}` },
      fixedPage(1),
      fixedPage(2),
      numberedChapter(4, 330),
    ],
  },
} satisfies Record<string, Partial<DraftBook>>;

/** Black ten-pixel type on white, insisted on. */
export const STUBBORN: Partial<DraftBook> = {
  css: 'body { background: #fff; font-size: 10px } p, #text p { color: #000 !important; font-size: 10px !important; line-height: 11px; text-align: justify }',
  chapters: [
    { title: 'One', body: '<div id="text"><p style="color:black!important;font-size:8pt">Stubborn words</p></div>' },
  ],
};
