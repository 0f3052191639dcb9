import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '@library/domain/errors';
import { prepareMedia, type PreparationJob, type PreparedMedia } from './prepareMedia';

export type PreparationOutcome = { prepared: PreparedMedia } | { refused: Pick<Refusal, 'kind' | 'code' | 'message'> };

const outcome = await prepareMedia(workerData as PreparationJob).then(
  (prepared): PreparationOutcome => ({ prepared }),
  (error: unknown): PreparationOutcome => {
    if (!(error instanceof Refusal)) throw error;
    return { refused: { kind: error.kind, code: error.code, message: error.message } };
  },
);
parentPort!.postMessage(outcome);
