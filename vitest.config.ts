import { defineConfig } from 'vitest/config';

const TESTS = '{domain,server,viewer,console}/test/**';
const patience = { testTimeout: 120_000, hookTimeout: 180_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { ...patience, name: 'unit', include: [`${TESTS}/*.test.ts`], exclude: ['**/*.{pg,real}.test.ts'] } },
      // These start a PostgreSQL server of their own, for races and for several processes on one database.
      { test: { ...patience, name: 'postgres', include: [`${TESTS}/*.pg.test.ts`] } },
      // These read real catalogue exports and books from the folder that SAMPLES_DIR names.
      { test: { ...patience, name: 'real', include: [`${TESTS}/*.real.test.ts`] } },
    ],
  },
});
