import type { ListedItem } from '@library/domain/schemas/search';
import { circulationOf, itemOf } from '../../search/card';
import type { LiveIndex } from '../../search/liveIndex';
import { topHeld } from '../../search/query/lists';
import type { Order } from '../../search/query/order';
import type { Region } from '../region';
import { localDayIn } from './localDay';

async function topList(region: Region, live: LiveIndex, order: Order, libraryIds: string[]): Promise<ListedItem[]> {
  const [cards, localDay] = await Promise.all([
    live.read((index) => topHeld(index, order, libraryIds)),
    localDayIn(region),
  ]);
  return cards.map((card) => {
    const item = itemOf(card);
    const { leadingBadge, added, loans } = circulationOf(card);
    const { titleId, format } = item.formats[leadingBadge]!;
    return { ...item, id: titleId, format, addedAt: localDay(added), loanCount30d: loans };
  });
}

export function newArrivals(region: Region, live: LiveIndex, libraryIds: string[]): Promise<ListedItem[]> {
  return topList(region, live, 'added', libraryIds);
}

export async function mostBorrowed(region: Region, live: LiveIndex, libraryIds: string[]): Promise<ListedItem[]> {
  return (await topList(region, live, 'popularity', libraryIds)).filter(({ loanCount30d }) => loanCount30d > 0);
}
