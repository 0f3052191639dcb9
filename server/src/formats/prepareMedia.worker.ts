import { parentPort } from 'node:worker_threads';
import { Refusal } from '@library/domain/errors';
import { prepareMedia, type PreparationJob, type PreparedMedia } from './prepareMedia';

export type PreparationOutcome = { prepared: PreparedMedia } | { refused: Pick<Refusal, 'kind' | 'code' | 'message'> };

async function outcomeOf(job: PreparationJob): Promise<PreparationOutcome> {
  try {
    return { prepared: await prepareMedia(job) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refused: { kind: error.kind, code: error.code, message: error.message } };
  }
}

parentPort!.on('message', async (job: PreparationJob) => parentPort!.postMessage(await outcomeOf(job)));
