import { invalid } from '@library/domain/errors';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

/** The schema of a route that reads `sentFile`. */
export const MULTIPART = { consumes: ['multipart/form-data'], description: 'Send the file as the field `file`.' };

export async function sentFile(request: FastifyRequest, maxBytes: number): Promise<MultipartFile> {
  const part = request.isMultipart() && (await request.file({ limits: { fileSize: maxBytes, files: 1 } }));
  if (!part) throw invalid('Choose a file to upload.');
  return part;
}
