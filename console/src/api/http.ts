import type { ErrorBody } from '@library/domain/schemas/common';
import axios, { isAxiosError } from 'axios';

/** Any failed call. Its message is fit to show; `body` is the server's whole answer. */
export class CallFailure extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

export const failureCode = (error: unknown): string | undefined =>
  error instanceof CallFailure ? error.body.code : undefined;

const UNANSWERED = { code: 'offline', message: 'The server is not answering. Check the connection and try again.' };

export const http = axios.create({ timeout: 60_000, paramsSerializer: { indexes: null } });

http.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError<ErrorBody>(error) || error.code === 'ERR_CANCELED') throw error;
  throw new CallFailure(error.response?.data?.message ? error.response.data : UNANSWERED);
});

const answerOf = <Answer>({ data }: { data: Answer }): Answer => data;

export const getJson = <Answer>(path: string, params?: object, signal?: AbortSignal): Promise<Answer> =>
  http.get<Answer>(path, { params, signal }).then(answerOf);
export const postJson = <Answer>(path: string, body: object = {}): Promise<Answer> =>
  http.post<Answer>(path, body).then(answerOf);
export const putJson = <Answer>(path: string, body: object): Promise<Answer> =>
  http.put<Answer>(path, body).then(answerOf);
export const deleteJson = <Answer>(path: string): Promise<Answer> => http.delete<Answer>(path).then(answerOf);

export interface UploadOptions {
  method?: 'POST' | 'PUT';
  params?: object;
  signal?: AbortSignal;
  /** Called with the share sent so far, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Sends a file as the multipart field `file`, for as long as that takes. */
export function uploadFile<Answer>(path: string, file: File, options: UploadOptions = {}): Promise<Answer> {
  const { method = 'POST', onProgress, ...rest } = options;
  const data = new FormData();
  data.append('file', file);
  return http
    .request<Answer>({
      url: path,
      method,
      data,
      timeout: 0,
      onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      ...rest,
    })
    .then(answerOf);
}
