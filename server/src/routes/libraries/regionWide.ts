import { outlineFromGeoJson } from '@library/domain/schemas/geoJson';
import { holidayCalendarSchema } from '@library/domain/schemas/hours';
import { outlineSchema } from '@library/domain/schemas/library';
import { z } from 'zod';
import type { Routes } from '../../http/types';
import { readHolidays } from '../../repositories/libraryDirectory';
import { saveHolidays, saveOutline } from '../../services/libraries/regionWide';

const adminOnly = { access: 'admin' } as const;
const tags = ['Staff: libraries'];

export const regionWideRoutes: Routes = async (app, { region }) => {
  app.get(
    '/staff/holidays',
    {
      config: { access: 'staff' },
      schema: { tags, summary: "The region's holiday calendar", response: { 200: holidayCalendarSchema } },
    },
    () => readHolidays(region.db),
  );

  app.put(
    '/staff/holidays',
    {
      config: adminOnly,
      schema: {
        tags,
        summary: 'Replace the holiday calendar',
        description: 'Answers 409 `edit_conflict`, with the `current` calendar, when `version` is not the latest.',
        body: holidayCalendarSchema,
        response: { 200: holidayCalendarSchema },
      },
    },
    ({ staff, body }) => saveHolidays(region, staff, body),
  );

  app.put(
    '/staff/libraries/outline',
    {
      config: adminOnly,
      schema: {
        tags,
        summary: "Set the region's outline from GeoJSON",
        body: z.looseObject({ type: z.string() }),
        response: { 200: outlineSchema },
      },
    },
    ({ staff, body }) => saveOutline(region, staff, outlineFromGeoJson(body)),
  );

  app.delete(
    '/staff/libraries/outline',
    { config: adminOnly, schema: { tags, summary: "Remove the region's outline", response: { 200: outlineSchema } } },
    ({ staff }) => saveOutline(region, staff, { rings: [] }),
  );
};
