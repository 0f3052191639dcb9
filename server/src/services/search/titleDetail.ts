import { notFound } from '@library/domain/errors';
import { FORMATS } from '@library/domain/formats';
import type { Edition, TitleDetail } from '@library/domain/schemas/title';
import { estimateWaitDays } from '@library/domain/waitEstimate';
import { editionsBeside, queueFor, type EditionRow } from '../../repositories/titleDetails';
import type { LiveIndex } from '../../search/liveIndex';
import { moreByAuthor } from '../../search/query/lists';
import { imageUrl } from '../../system/mediaStore';
import { catchUp } from '../lending/settle';
import type { Region } from '../region';
import { localDayIn } from './localDay';

function editionOf(row: EditionRow): Edition {
  const { id, format, medium, edition, publisher, year, holdings } = row;
  const held = holdings.length > 0 || row.eresource !== null;
  const available = row.freeLicences > 0 || holdings.some(({ copiesAvailable }) => copiesAvailable > 0);
  return { id, format, medium, edition, publisher, year, held, available };
}

export async function titleDetail(region: Region, live: LiveIndex, titleId: string): Promise<TitleDetail> {
  await catchUp(region, [titleId]);
  const now = region.now();
  const [editions, queue, localDay] = await Promise.all([
    editionsBeside(region.db, titleId, now),
    queueFor(region.db, titleId, now),
    localDayIn(region),
  ]);
  const row = editions.find(({ id }) => id === titleId);
  if (!row) throw notFound('That title');
  const { coverKey, addedAt, freeLicences: _, ...title } = row;
  return {
    ...title,
    ...editionOf(row),
    coverUrl: imageUrl(coverKey),
    addedAt: localDay(addedAt.getTime()),
    queueLength: queue.waiting,
    waitDays: row.eresource && estimateWaitDays({ ...queue, licences: row.eresource.licences }, now.getTime()),
    editions: editions.map(editionOf).sort((one, other) => FORMATS.indexOf(one.format) - FORMATS.indexOf(other.format)),
    moreByAuthor: await live.read((index) => moreByAuthor(index, row.author, row.workId)),
  };
}
