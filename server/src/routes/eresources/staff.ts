import { MAX_MEDIA_BYTES } from '@library/domain/eresources';
import { idParams, pageOf } from '@library/domain/schemas/common';
import * as schemas from '@library/domain/schemas/eresource';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../http/types';
import { MULTIPART, sentFile } from '../../http/uploads';
import { describeEResource, describeUpload, pageEResources } from '../../services/eresources/listing';
import { publishUpload, replaceFile, requireEResource, setLicences } from '../../services/eresources/publishing';
import { discardUpload, receiveUpload, withUpload, type IncomingFile } from '../../services/eresources/uploads';
import { titleIdParams } from './file';

const config = { access: 'staff' } as const;
const tags = ['Staff: e-resources'];

async function sentMedia(request: FastifyRequest): Promise<IncomingFile> {
  // One byte over the limit gets through, so that the service sees it and names the limit.
  const part = await sentFile(request, MAX_MEDIA_BYTES + 1);
  return { name: part.filename, content: part.file };
}

export const staffRoutes: Routes = async (app, { region }) => {
  const one = { tags, params: titleIdParams, response: { 200: schemas.eresourceSchema } };

  app.get(
    '/staff/eresources',
    {
      config,
      schema: {
        tags,
        summary: 'E-books and audiobooks, newest first',
        querystring: schemas.eresourceQuery,
        response: { 200: pageOf(schemas.eresourceSchema) },
      },
    },
    (request) => pageEResources(region, request.query),
  );

  app.get('/staff/eresources/:titleId', { config, schema: { ...one, summary: 'One e-resource' } }, (request) =>
    describeEResource(region, request.params.titleId),
  );

  app.post(
    '/staff/eresources/uploads',
    {
      config,
      schema: {
        ...MULTIPART,
        tags,
        summary: 'Prepare a file and read its details; it is kept for a day',
        response: { 201: schemas.mediaUploadSchema },
      },
    },
    async (request, reply) => {
      const upload = await receiveUpload(region, await sentMedia(request));
      return reply.code(201).send(await describeUpload(region, upload));
    },
  );

  app.delete(
    '/staff/eresources/uploads/:id',
    { config, schema: { tags, summary: 'Discard an upload', params: idParams, response: { 204: z.undefined() } } },
    async (request, reply) => {
      await discardUpload(region, request.params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/staff/eresources',
    {
      config,
      schema: {
        tags,
        summary: 'Lend an upload under a new or an existing title',
        body: schemas.newEResourceSchema,
        response: { 201: schemas.eresourceSchema },
      },
    },
    async (request, reply) => {
      const titleId = await publishUpload(region, request.body, request.staff);
      return reply.code(201).send(await describeEResource(region, titleId));
    },
  );

  app.put(
    '/staff/eresources/:titleId',
    { config, schema: { ...one, summary: 'Set the licences', body: z.object({ licences: schemas.licencesSchema }) } },
    async ({ params: { titleId }, body, staff }) => {
      await setLicences(region, titleId, body.licences, staff);
      return describeEResource(region, titleId);
    },
  );

  app.put(
    '/staff/eresources/:titleId/file',
    { config, schema: { ...one, ...MULTIPART, summary: 'Replace the file' } },
    async (request) => {
      const { titleId } = await requireEResource(region, request.params.titleId);
      await withUpload(region, await sentMedia(request), ({ id }) => replaceFile(region, titleId, id, request.staff));
      return describeEResource(region, titleId);
    },
  );
};
