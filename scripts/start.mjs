// @ts-check
import { installAndBuild } from './setup.mjs';

installAndBuild();
process.argv.splice(2, 0, 'demo');
await import(new URL('../dist/server/cli.js', import.meta.url).href);
