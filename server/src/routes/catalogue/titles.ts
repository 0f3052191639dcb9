import * as schemas from '@library/domain/schemas/catalogue';
import { idParams, idSchema, pageOf } from '@library/domain/schemas/common';
import { z } from 'zod';
import { csvResponse, sendCsv } from '../../http/csvDownload';
import type { Routes } from '../../http/types';
import { MULTIPART, sentFile } from '../../http/uploads';
import { addCopies, changeCopy } from '../../services/catalogue/copies';
import {
  addTitle,
  joinWorks,
  reviseTitle,
  setCover,
  setWithdrawn,
  splitFromWork,
} from '../../services/catalogue/editing';
import { exportCatalogue } from '../../services/catalogue/exporting';
import { catalogueRecord, findTitles, type SearchWorks } from '../../services/catalogue/finding';
import { MAX_IMAGE_BYTES } from '../../services/images';

const config = { access: 'staff' } as const;
const tags = ['Staff: catalogue'];
const one = { tags, params: idParams, response: { 200: schemas.catalogueRecordSchema } };
const created = { tags, response: { 201: schemas.catalogueRecordSchema } };

export const titleRoutes: Routes = async (app, { region }) => {
  const search: SearchWorks = async ({ q, format = '', page }) => {
    const answer = await app.inject({ url: '/search', query: { q, format, page: String(page) } });
    if (answer.statusCode !== 200) throw new Error(`The search answered ${answer.statusCode}`);
    return answer.json();
  };
  /** A change answers with the title as it then stands. */
  const after = (change: Promise<void>, id: string): Promise<schemas.CatalogueRecord> =>
    change.then(() => catalogueRecord(region, id));

  app.get(
    '/staff/titles',
    {
      config,
      schema: {
        tags,
        summary: 'Titles by words, ISBN or barcode; without any, the newest first',
        querystring: schemas.catalogueQuerySchema,
        response: { 200: pageOf(schemas.catalogueRowSchema) },
      },
    },
    ({ query }) => findTitles(region, search, query),
  );

  app.get(
    '/staff/titles/export',
    { config, schema: { tags, summary: 'The catalogue as CSV', response: csvResponse } },
    (_request, reply) => sendCsv(reply, 'catalogue', exportCatalogue(region)),
  );

  app.get(
    '/staff/titles/:id',
    { config, schema: { ...one, summary: 'A title with its copies and work' } },
    ({ params }) => catalogueRecord(region, params.id),
  );

  app.post(
    '/staff/titles',
    { config, schema: { ...created, summary: 'Add a title', body: schemas.titleDraftSchema } },
    async ({ staff, body }, reply) =>
      reply.code(201).send(await catalogueRecord(region, await addTitle(region, staff, body))),
  );

  app.put(
    '/staff/titles/:id',
    { config, schema: { ...one, summary: 'Edit a title', body: schemas.titleDraftSchema } },
    ({ staff, params: { id }, body }) => after(reviseTitle(region, staff, id, body), id),
  );

  app.post(
    '/staff/titles/:id/withdraw',
    { config, schema: { ...one, summary: 'Hide a title that nobody has on loan or reserved' } },
    ({ staff, params: { id } }) => after(setWithdrawn(region, staff, id, true), id),
  );

  app.post(
    '/staff/titles/:id/restore',
    { config, schema: { ...one, summary: 'Bring back a withdrawn title' } },
    ({ staff, params: { id } }) => after(setWithdrawn(region, staff, id, false), id),
  );

  app.put(
    '/staff/titles/:id/cover',
    { config, schema: { ...one, ...MULTIPART, summary: 'Set the cover' } },
    async (request) => {
      const picture = await (await sentFile(request, MAX_IMAGE_BYTES)).toBuffer();
      return after(setCover(region, request.staff, request.params.id, picture), request.params.id);
    },
  );

  app.delete(
    '/staff/titles/:id/cover',
    { config, schema: { ...one, summary: 'Remove the cover' } },
    ({ staff, params: { id } }) => after(setCover(region, staff, id), id),
  );

  app.post(
    '/staff/titles/:id/split',
    { config, schema: { ...one, summary: 'Make a title a work of its own' } },
    ({ staff, params: { id } }) => after(splitFromWork(region, staff, id), id),
  );

  app.post(
    '/staff/titles/:id/join',
    { config, schema: { ...one, summary: "Join a title's work to another's", body: z.object({ titleId: idSchema }) } },
    ({ staff, params: { id }, body }) => after(joinWorks(region, staff, id, body.titleId), id),
  );

  app.post(
    '/staff/titles/:id/copies',
    { config, schema: { ...created, summary: 'Add copies', params: idParams, body: schemas.newCopiesSchema } },
    async ({ staff, params: { id }, body }, reply) =>
      reply.code(201).send(await after(addCopies(region, staff, id, body), id)),
  );

  app.put(
    '/staff/copies/:id',
    { config, schema: { ...one, summary: 'Edit, move or withdraw a copy', body: schemas.copyChangesSchema } },
    async ({ staff, params, body }) => catalogueRecord(region, await changeCopy(region, staff, params.id, body)),
  );
};
