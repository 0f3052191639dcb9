import { idParams, listOf } from '@library/domain/schemas/common';
import { scheduleDaySchema, scheduleQuerySchema } from '@library/domain/schemas/hours';
import { libraryDetailSchema, librarySchema, outlineSchema } from '@library/domain/schemas/library';
import type { FastifyReply } from 'fastify';
import type { Routes } from '../../http/types';
import { readOutline } from '../../repositories/libraryDirectory';
import { keepDirectory } from '../../services/libraries/directory';
import { getLibraryDetail, getLibraryRecord, scheduleOf } from '../../services/libraries/reading';

const config = { access: 'public' } as const;
const tags = ['Libraries'];

export const publicLibraryRoutes: Routes = async (app, { region }) => {
  const currentDirectory = keepDirectory(region);

  app.get(
    '/libraries',
    {
      config,
      schema: {
        tags,
        summary: 'Every library in alphabetical order, with its coming hours',
        description: 'Answers 304 when `If-None-Match` has the current `ETag`.',
        response: { 200: listOf(librarySchema) },
      },
    },
    async ({ headers }, reply: FastifyReply) => {
      const { json, gzipped, etag } = await currentDirectory();
      reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
      reply.type('application/json; charset=utf-8');
      const takesGzip = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(String(headers['accept-encoding']));
      return takesGzip ? reply.header('content-encoding', 'gzip').send(gzipped) : reply.send(json);
    },
  );

  app.get(
    '/libraries/outline',
    { config, schema: { tags, summary: "The region's outline, for the map", response: { 200: outlineSchema } } },
    () => readOutline(region.db),
  );

  app.get(
    '/libraries/:id',
    { config, schema: { tags, summary: "A library's page", params: idParams, response: { 200: libraryDetailSchema } } },
    ({ params }) => getLibraryDetail(region, params.id),
  );

  app.get(
    '/libraries/:id/schedule',
    {
      config,
      schema: {
        tags,
        summary: "A library's hours, day by day",
        description: 'A closed day has no periods. A day whose hours are not known is left out.',
        params: idParams,
        querystring: scheduleQuerySchema,
        response: { 200: listOf(scheduleDaySchema) },
      },
    },
    async ({ params, query }) => {
      const { hours, timeZone } = await getLibraryRecord(region, params.id);
      return { items: await scheduleOf(region, { ...query, hours, timeZone }) };
    },
  );
};
