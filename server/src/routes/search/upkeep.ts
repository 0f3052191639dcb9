import { HOUR_MS, MINUTE_MS } from '@library/domain/limits';
import type { FastifyInstance } from 'fastify';
import { repeatWhileServing } from '../../http/timers';
import { pruneChanges } from '../../repositories/searchChanges';
import { LiveIndex } from '../../search/liveIndex';
import type { Region } from '../../services/region';

const TEND_EVERY_MS = 250;
const WEIGH_OVERLAY_EVERY_MS = 1000;
const PRUNE_EVERY_MS = 10 * MINUTE_MS;
const CHANGES_KEPT_MS = HOUR_MS;

/** Builds the index and looks after it while the server is up. No answer depends on these timers having run. */
export async function serveIndex(app: FastifyInstance, region: Region): Promise<LiveIndex> {
  const live = await LiveIndex.open(region);
  repeatWhileServing(app, TEND_EVERY_MS, () => live.tend());
  repeatWhileServing(app, WEIGH_OVERLAY_EVERY_MS, () => live.rebuildIfOvergrown());
  repeatWhileServing(app, PRUNE_EVERY_MS, () => pruneChanges(region.db, CHANGES_KEPT_MS));
  // Closing hooks run last to first, so this one ends a rebuild before its timer waits for it.
  app.addHook('onClose', async () => live.close());
  return live;
}
