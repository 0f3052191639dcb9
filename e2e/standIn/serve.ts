import { parseArgs } from 'node:util';
import { seedDemo } from '../../server/src/demo/seed';
import { describeSignIns } from '../../server/src/demo/signIns';
import { startStandIn, type Switches } from './standIn';

const text = { type: 'string' } as const;
const { values } = parseArgs({ options: { latency: text, fault: text, path: text } });

const { region, url, set } = await startStandIn({
  PORT: process.env.PORT ?? '8080',
  HOST: process.env.HOST ?? '127.0.0.1',
});
region.settings.demo = true;
await seedDemo(region, (step) => console.error(`Demo region: ${step}`));
set({ latencyMs: Number(values.latency ?? 0), fault: values.fault as Switches['fault'], path: values.path });
console.log(
  `\n  The stand-in is at ${url}. Change its switches with PUT /stand-in {latencyMs, fault, path}.\n\n${describeSignIns()}\n`,
);
process.once('SIGINT', () => void region.close());
