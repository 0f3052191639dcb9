import { invalid } from '@library/domain/errors';
import { HOUR_MS } from '@library/domain/limits';
import { idParams, listOf } from '@library/domain/schemas/common';
import { scheduleDaySchema } from '@library/domain/schemas/hours';
import { libraryDetailSchema } from '@library/domain/schemas/library';
import {
  announcementSchema,
  libraryDraftSchema,
  libraryEditSchema,
  libraryRecordSchema,
  schedulePreviewSchema,
  uploadedPhotoSchema,
} from '@library/domain/schemas/libraryDraft';
import { z } from 'zod';
import { csvResponse, sendCsv } from '../../http/csvDownload';
import { repeatWhileServing } from '../../http/timers';
import type { Routes } from '../../http/types';
import { MAX_IMAGE_BYTES } from '../../services/images';
import { exportLibraries } from '../../services/libraries/csv/export';
import { announce, createLibrary, editLibrary, removeLibrary } from '../../services/libraries/editing';
import { discardUnusedPhotos, uploadPhoto } from '../../services/libraries/photos';
import { getLibraryRecord, previewLibrary, scheduleOf } from '../../services/libraries/reading';

const staffOnly = { access: 'staff' } as const;
const adminOnly = { access: 'admin' } as const;
const tags = ['Staff: libraries'];

export const staffLibraryRoutes: Routes = async (app, { region }) => {
  repeatWhileServing(app, HOUR_MS, () => discardUnusedPhotos(region));

  app.get(
    '/staff/libraries/:id',
    {
      config: staffOnly,
      schema: { tags, summary: 'A library as staff edit it', params: idParams, response: { 200: libraryRecordSchema } },
    },
    ({ params }) => getLibraryRecord(region, params.id),
  );

  app.get(
    '/staff/libraries/export',
    { config: staffOnly, schema: { tags, summary: 'Every library as CSV that imports back', response: csvResponse } },
    async (_request, reply) => sendCsv(reply, 'libraries', await exportLibraries(region)),
  );

  app.post(
    '/staff/libraries',
    {
      config: adminOnly,
      schema: { tags, summary: 'Add a library', body: libraryDraftSchema, response: { 201: libraryRecordSchema } },
    },
    async ({ staff, body }, reply) => reply.code(201).send(await createLibrary(region, staff, body)),
  );

  app.put(
    '/staff/libraries/:id',
    {
      config: staffOnly,
      schema: {
        tags,
        summary: 'Replace everything about a library',
        description: 'Answers 409 `edit_conflict`, with the `current` record, when `version` is not the latest.',
        params: idParams,
        body: libraryEditSchema,
        response: { 200: libraryRecordSchema },
      },
    },
    ({ staff, params, body }) => editLibrary(region, staff, params.id, body),
  );

  app.delete(
    '/staff/libraries/:id',
    {
      config: adminOnly,
      schema: {
        tags,
        summary: 'Remove a library that has no copies, members or loans',
        params: idParams,
        response: { 204: z.undefined() },
      },
    },
    async ({ staff, params }, reply) => {
      await removeLibrary(region, staff, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/staff/libraries/preview',
    {
      config: staffOnly,
      schema: {
        tags,
        summary: 'The page that an unsaved library would have',
        body: libraryDraftSchema,
        response: { 200: libraryDetailSchema },
      },
    },
    ({ body }) => previewLibrary(region, body),
  );

  app.post(
    '/staff/libraries/schedule',
    {
      config: staffOnly,
      schema: {
        tags,
        summary: 'The days that unsaved hours would produce',
        body: schedulePreviewSchema,
        response: { 200: listOf(scheduleDaySchema) },
      },
    },
    async ({ body }) => ({ items: await scheduleOf(region, body) }),
  );

  app.post(
    '/staff/libraries/photos',
    {
      config: staffOnly,
      schema: {
        tags,
        summary: 'Upload a photo',
        description:
          "It is resized and stripped of metadata. Put its id in a library's `photos` within a day to keep it.",
        consumes: ['multipart/form-data'],
        response: { 201: uploadedPhotoSchema },
      },
    },
    async (request, reply) => {
      const file = await request.file({ limits: { fileSize: MAX_IMAGE_BYTES } });
      if (!file) throw invalid('Choose a photo to upload.');
      return reply.code(201).send(await uploadPhoto(region, await file.toBuffer()));
    },
  );

  app.post(
    '/staff/libraries/announcements',
    {
      config: staffOnly,
      schema: {
        tags,
        summary: 'Post one closure or notice to many libraries',
        body: announcementSchema,
        response: { 200: z.object({ posted: z.number() }) },
      },
    },
    async ({ staff, body }) => ({ posted: await announce(region, staff, body) }),
  );
};
