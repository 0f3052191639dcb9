import { idParams, listOf } from '@library/domain/schemas/common';
import {
  categorySchema,
  listedItemSchema,
  searchQuerySchema,
  searchResultSchema,
  suggestionSchema,
} from '@library/domain/schemas/search';
import { titleDetailSchema } from '@library/domain/schemas/title';
import type { Routes } from '../../http/types';
import { eLibraryCategories } from '../../search/query/lists';
import { search } from '../../search/query/search';
import { suggest } from '../../search/query/suggest';
import { titleDetail } from '../../services/search/titleDetail';
import { mostBorrowed, newArrivals } from '../../services/search/topLists';
import { serveIndex } from './upkeep';

const config = { access: 'public' } as const;
const tags = ['Search'];

const TOP_LISTS = [
  ['/new-arrivals', 'The 20 held works added most recently', newArrivals],
  ['/most-borrowed', 'The 20 held works borrowed most in the last 30 days', mostBorrowed],
] as const;

export const searchRoutes: Routes = async (app, { region }) => {
  const live = await serveIndex(app, region);

  app.get(
    '/search',
    {
      config,
      schema: {
        tags,
        summary: 'Finds works across print, e-books and audiobooks',
        querystring: searchQuerySchema,
        response: { 200: searchResultSchema },
      },
    },
    // Sent as text, written while the database is being asked for changes. Checking the answer against its schema
    // would take longer than finding it.
    async ({ query }, reply) => {
      const json = await live.read((index) => JSON.stringify(search(index, query)));
      return reply.type('application/json; charset=utf-8').send(json as never);
    },
  );

  app.get(
    '/suggestions',
    {
      config,
      schema: {
        tags,
        summary: 'Titles and authors that complete what has been typed',
        querystring: searchQuerySchema.pick({ q: true }),
        response: { 200: listOf(suggestionSchema) },
      },
    },
    async ({ query }) => ({ items: await live.read((index) => suggest(index, query.q)) }),
  );

  app.get(
    '/categories',
    {
      config,
      schema: { tags, summary: 'The categories that have e-resources', response: { 200: listOf(categorySchema) } },
    },
    async () => ({ items: await live.read(eLibraryCategories) }),
  );

  for (const [path, summary, list] of TOP_LISTS) {
    const querystring = searchQuerySchema.pick({ library: true });
    app.get(
      path,
      { config, schema: { tags, summary, querystring, response: { 200: listOf(listedItemSchema) } } },
      async ({ query }) => ({ items: await list(region, live, query.library) }),
    );
  }

  app.get(
    '/titles/:id',
    {
      config,
      schema: {
        tags,
        summary: 'A title with its holdings, queue and other editions',
        params: idParams,
        response: { 200: titleDetailSchema },
      },
    },
    ({ params }) => titleDetail(region, live, params.id),
  );
};
