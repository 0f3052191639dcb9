import { nameSet } from './tree';

export type Vocabulary = 'html' | 'svg' | 'math';

export const NAMESPACES: Record<Vocabulary, string> = {
  html: 'http://www.w3.org/1999/xhtml',
  svg: 'http://www.w3.org/2000/svg',
  math: 'http://www.w3.org/1998/Math/MathML',
};

/** From a name in lower case to its proper spelling. */
const spellings = (names: string): Map<string, string> =>
  new Map([...nameSet(names)].map((name) => [name.toLowerCase(), name]));

const HTML_BLOCKS = `address article aside blockquote caption center dd details div dl dt figcaption figure footer h1 h2
  h3 h4 h5 h6 header hgroup hr li main nav ol p pre section summary table tbody td tfoot th thead tr ul`;
export const BLOCKS = nameSet(HTML_BLOCKS);

export const ELEMENTS: Record<Vocabulary, Map<string, string>> = {
  html: spellings(`${HTML_BLOCKS} a abbr acronym b bdi bdo big br cite code col colgroup data del dfn em font i img ins
    kbd mark q rb rp rt rtc ruby s samp small span strike strong sub sup time tt u var wbr`),
  svg: spellings(`a circle clipPath defs desc ellipse feBlend feColorMatrix feComponentTransfer feComposite feDropShadow
    feFlood feFuncA feFuncB feFuncG feFuncR feGaussianBlur feMerge feMergeNode feMorphology feOffset feTile filter
    foreignObject g image line linearGradient marker mask path pattern polygon polyline radialGradient rect stop svg
    switch symbol text textPath title tspan use`),
  math: spellings(`annotation math menclose merror mfrac mi mmultiscripts mn mo mover mpadded mphantom mprescripts mroot
    mrow ms mspace msqrt mstyle msub msubsup msup mtable mtd mtext mtr munder munderover none semantics`),
};

/** Left out with all that they hold. Any other unknown element keeps its text. */
export const DISCARDED = nameSet(`annotation-xml applet area base datalist frame frameset head iframe input link meta
  metadata noembed param script source template track trigger`);

/** Unknown elements that stand for a block. */
export const BLOCK_STAND_INS = nameSet('dialog dir fieldset form legend listing menu noframes plaintext search xmp');

const EVERYWHERE = 'class dir id lang role aria-hidden aria-label aria-labelledby aria-describedby aria-level';

/** None of these can hold a URL, but for SVG's `url(#id)`, which is checked. */
export const ATTRIBUTES: Record<Vocabulary, Map<string, string>> = {
  html: spellings(`${EVERYWHERE} abbr align alt border cellpadding cellspacing clear colspan datetime headers height
    hidden reversed rowspan rules scope size span start summary title type valign value width`),
  svg: spellings(`${EVERYWHERE} alignment-baseline baseline-shift clip-path clip-rule clipPathUnits color cx cy d
    direction display dominant-baseline dx dy fill fill-opacity fill-rule filter filterUnits flood-color flood-opacity
    font-family font-size font-stretch font-style font-variant font-weight fx fy gradientTransform gradientUnits height
    in in2 intercept k1 k2 k3 k4 lengthAdjust letter-spacing marker-end marker-mid marker-start markerHeight markerUnits
    markerWidth mask maskContentUnits maskUnits mode offset opacity operator orient overflow paint-order pathLength
    patternContentUnits patternTransform patternUnits points preserveAspectRatio primitiveUnits r radius refX refY
    requiredExtensions result rotate rx ry slope spreadMethod startOffset stdDeviation stop-color stop-opacity stroke
    stroke-dasharray stroke-dashoffset stroke-linecap stroke-linejoin stroke-miterlimit stroke-opacity stroke-width
    systemLanguage tableValues text-anchor text-decoration textLength transform type values vector-effect viewBox
    visibility width word-spacing writing-mode x x1 x2 xml:space y y1 y2`),
  math: spellings(`${EVERYWHERE} accent accentunder alttext columnalign columnlines columnspacing columnspan depth
    display displaystyle encoding fence form frame height largeop linethickness lspace mathsize mathvariant maxsize
    minsize movablelimits notation rowalign rowlines rowspacing rowspan rspace scriptlevel separator stretchy symmetric
    voffset width`),
};

export const CSS_AT_RULES = nameSet('counter-style font-face layer media supports');

/** None of these can load anything; `url()` is checked apart. */
export const CSS_FUNCTIONS = nameSet(`attr blur brightness calc circle clamp color color-mix conic-gradient contrast
  counter counters drop-shadow ellipse fit-content format grayscale hsl hsla hwb inset invert lab lch light-dark
  linear-gradient local matrix matrix3d max min minmax oklab oklch opacity polygon radial-gradient rect repeat
  repeating-linear-gradient repeating-radial-gradient rgb rgba rotate rotatez saturate scale scalex scaley sepia skew
  skewx skewy translate translate3d translatex translatey var`);

/** Properties by their first word, so that `margin` admits `margin-top`. Nothing here animates or takes the pointer. */
export const CSS_FAMILIES = nameSet(`additive align aspect background baseline block border bottom box break caption
  clear clip color column columns content counter direction display dominant empty fallback fill filter flex float flood
  font gap grid hanging height hyphenate hyphens image initial inline inset justify left letter line list margin marker
  mask math max min mix negative object opacity order orphans outline overflow pad padding page paint place position
  prefix quotes range right rotate row ruby scale shape src stop stroke suffix symbols system tab table text top
  transform translate unicode vector vertical visibility white widows width word writing z`);
