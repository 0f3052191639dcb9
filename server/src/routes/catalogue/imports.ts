import { MINUTE_MS } from '@library/domain/limits';
import { idParams, pageOf, pageQuery } from '@library/domain/schemas/common';
import * as schemas from '@library/domain/schemas/imports';
import { z } from 'zod';
import { csvResponse, sendCsv } from '../../http/csvDownload';
import { repeatWhileServing } from '../../http/timers';
import type { Routes } from '../../http/types';
import { MULTIPART, sentFile } from '../../http/uploads';
import { JobRunner } from '../../services/imports/jobs/runner';
import { previewJob } from '../../services/imports/jobs/preview';
import * as jobs from '../../services/imports/jobs/store';

const config = { access: 'admin' } as const;
const tags = ['Staff: imports'];
const one = { tags, params: idParams, response: { 200: schemas.importJobSchema } };

export const importRoutes: Routes = async (app, { region }) => {
  const runner = await JobRunner.open(region, (error) => app.log.error({ err: error }, 'import failed'));
  app.addHook('onClose', () => runner.close());
  repeatWhileServing(app, MINUTE_MS, () => jobs.discardOldFiles(region));

  app.get(
    '/staff/imports',
    {
      config,
      schema: {
        tags,
        summary: 'Imports, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(schemas.importSummarySchema) },
      },
    },
    ({ query }) => jobs.listJobs(region, query.page),
  );

  app.post(
    '/staff/imports',
    {
      config,
      schema: {
        ...MULTIPART,
        tags,
        summary: 'Upload a file to import',
        querystring: z.object({ kind: schemas.importKindSchema }),
        response: { 201: schemas.importJobSchema },
      },
    },
    async (request, reply) => {
      const { filename, file } = await sentFile(request, jobs.MAX_UPLOAD_BYTES);
      return reply.code(201).send(await jobs.receiveFile(region, request.staff, request.query.kind, filename, file));
    },
  );

  app.get('/staff/imports/:id', { config, schema: { ...one, summary: 'An import with its progress' } }, ({ params }) =>
    jobs.describeJob(region, params.id),
  );

  app.post(
    '/staff/imports/:id/preview',
    {
      config,
      schema: {
        ...one,
        summary: "What the file's first records would do, given these options",
        body: schemas.importOptionsSchema,
        response: { 200: schemas.importPreviewSchema },
      },
    },
    ({ params, body }) => previewJob(region, params.id, body),
  );

  app.post(
    '/staff/imports/:id/run',
    { config, schema: { ...one, summary: 'Start an import, or run it again', body: schemas.importOptionsSchema } },
    async ({ staff, params, body }) => {
      await runner.start(staff, params.id, body);
      return jobs.describeJob(region, params.id);
    },
  );

  app.post(
    '/staff/imports/:id/stop',
    { config, schema: { ...one, summary: 'Stop a running import' } },
    async ({ staff, params }) => {
      await jobs.stopJob(region, staff, params.id);
      return jobs.describeJob(region, params.id);
    },
  );

  app.get(
    '/staff/imports/:id/rejected',
    {
      config,
      schema: { ...one, summary: 'The rejected rows with their reasons, without passwords', response: csvResponse },
    },
    async ({ params }, reply) => sendCsv(reply, 'rejected-rows', await jobs.openRejectedRows(region, params.id)),
  );

  app.delete(
    '/staff/imports/:id',
    { config, schema: { ...one, summary: 'Remove an import and its file', response: { 204: z.undefined() } } },
    async ({ staff, params }, reply) => {
      await jobs.removeJob(region, staff, params.id);
      return reply.code(204).send();
    },
  );
};
