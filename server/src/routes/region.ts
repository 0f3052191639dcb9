import { regionEditSchema, regionInfoSchema } from '@library/domain/schemas/region';
import { z } from 'zod';
import type { Routes } from '../http/types';
import { describeRegion, editRegion } from '../services/regionInfo';

export const regionRoutes: Routes = async (app, { region }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        tags: ['Region'],
        summary: 'Answers once the server can search',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await describeRegion(region);
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/region',
    {
      config: { access: 'public' },
      schema: { tags: ['Region'], summary: "The region's name and time zone", response: { 200: regionInfoSchema } },
    },
    () => describeRegion(region),
  );

  app.put(
    '/staff/region',
    {
      config: { access: 'admin' },
      schema: {
        tags: ['Region'],
        summary: "Set the region's name and time zone",
        body: regionEditSchema,
        response: { 200: regionInfoSchema },
      },
    },
    (request) => editRegion(region, request.staff, request.body),
  );
};
