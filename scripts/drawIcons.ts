// Draws the app's icons and splash picture. Run it with `npx tsx scripts/drawIcons.ts` after changing the mark.
import sharp from 'sharp';

const [WINE, PARCHMENT, GOLD] = ['#8B2020', '#FAF7F2', '#E9C77B'];

/** A library's portico whose columns are books, in a square of 100. */
function mark(scale: number, paper = PARCHMENT, foil = GOLD): string {
  const bands = (x: number): string => `<path d="M${x + 2.5} 47h7M${x + 2.5} 70h7" stroke="#000" stroke-width="2"/>`;
  const upright = [19, 34, 49];
  const lean = 'rotate(-12 71 78)';
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <mask id="spines">
      <rect width="100" height="100" fill="#fff"/><circle cx="50" cy="26" r="3.4"/>
      ${upright.map(bands).join('')}<g transform="${lean}">${bands(71)}</g>
    </mask>
    <g mask="url(#spines)" fill="${paper}">
      <path d="M50 13 86 33H14Z" stroke="${paper}" stroke-width="4" stroke-linejoin="round"/>
      ${upright.map((x) => `<rect x="${x}" y="39" width="12" height="39" rx="2"/>`).join('')}
      <rect x="71" y="41" width="12" height="37" rx="2" fill="${foil}" transform="${lean}"/>
      <rect x="12" y="81" width="76" height="6" rx="3"/>
    </g>
  </g>`;
}

const ground = (corner: number): string => `<rect width="100" height="100" rx="${corner}" fill="${WINE}"/>`;

// Android crops adaptive icons and splash pictures to a circle, which their margins allow for.
const PICTURES: Record<string, [size: number, drawing: string]> = {
  'assets/icon.png': [1024, ground(0) + mark(0.76)],
  'assets/adaptive.png': [1024, mark(0.54)],
  'assets/splash.png': [768, `<circle cx="50" cy="50" r="50" fill="${WINE}"/>${mark(0.68)}`],
  'assets/notification.png': [96, mark(1.1, '#fff', '#fff')],
  'assets/favicon.png': [96, ground(20) + mark(0.92)],
  'public/icon.png': [512, ground(0) + mark(0.76)],
};

for (const [path, [size, drawing]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`mobile/${path}`);
}
