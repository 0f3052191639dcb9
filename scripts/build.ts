import { buildParts, PARTS, type Part } from './build/parts';

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !PARTS.includes(name as Part));
if (unknown) {
  console.error(`There is no part "${unknown}". The parts are ${PARTS.join(', ')}.`);
  process.exit(1);
}
await buildParts(asked.length ? (asked as Part[]) : PARTS);
