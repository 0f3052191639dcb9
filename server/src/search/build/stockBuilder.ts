import type { TitleRowsJson } from '../../repositories/searchRows';
import { compareKeys, FIXED_ORDERS, SORT_KEYS, type FixedOrder, type SortKey } from '../sortKeys';
import { pack } from '../store/bitmaps';
import { floats, invert, ListWriter, type Lists } from '../store/column';
import { KeyTable, type KeyTableData } from '../store/keyTable';
import { packTallies, type TallyData } from '../store/tallies';
import { COUNTED_FACETS, FACETS, worksOf, type Facet, type Work } from '../work';
import { inverse, Numbering, recordOf, upTo } from './numbering';

export const NUMBERS = ['id', 'weight', 'fingerprint', 'until'] as const;
export type WorkNumber = (typeof NUMBERS)[number];

/** The half of a built index that shows, filters and orders works. */
export interface StockData {
  numbers: Record<WorkNumber, Float64Array>;
  cards: Lists<Uint8Array>;
  facets: [Facet, string, Uint8Array][];
  /** Its values are places in `facets`. */
  tallies: TallyData;
  workIds: KeyTableData;
  /** `docs` lists the works in the order, and `places` gives each work's place in it. */
  orders: Record<FixedOrder, { docs: Uint32Array; places: Uint32Array }>;
}

const encoder = new TextEncoder();

/** Takes the catalogue's rows in any order, then arranges their cards, facets and orders. */
export class StockBuilder {
  private readonly numbering = new Numbering();
  private readonly numbers = recordOf(NUMBERS, () => floats());
  private readonly cards = new ListWriter(new Uint8Array());
  private readonly facets = new ListWriter(new Int32Array());
  private readonly sortKeys = recordOf(FIXED_ORDERS, (): SortKey[] => []);
  private readonly facetIds = recordOf(FACETS, () => new Map<string, number>());
  private readonly facetValues: [Facet, string][] = [];

  /** Room for that many titles is set aside: unused room takes no memory, whereas growing holds two copies. */
  constructor(titles = 0) {
    this.cards.reserve(titles * 512);
    this.facets.reserve(titles * 64);
  }

  add(rows: TitleRowsJson): void {
    for (const work of worksOf(rows)) this.addWork(work);
  }

  private addWork(work: Work): void {
    const { cards, facets } = this;
    this.numbering.add(work.id, work.weight);
    for (const name of NUMBERS) this.numbers[name].push(work[name]);
    for (const order of FIXED_ORDERS) this.sortKeys[order].push(SORT_KEYS[order](work.card));
    const card = JSON.stringify(work.card);
    cards.reserve(card.length * 3);
    cards.length += encoder.encodeInto(card, cards.values.subarray(cards.length)).written;
    for (const [facet, value] of work.facets) {
      const ids = this.facetIds[facet];
      facets.push(ids.get(value) ?? ids.set(value, this.facetValues.push([facet, value]) - 1).get(value)!);
    }
    cards.endList();
    facets.endList();
  }

  finish(): StockData {
    const ids = this.numbers.id.filled();
    const arrivals = this.numbering.arrivals();
    const docOfArrival = inverse(arrivals);
    const orders = recordOf(FIXED_ORDERS, (order) => {
      const keys = this.sortKeys[order].splice(0);
      const docs = upTo(ids.length)
        .sort((one, other) => compareKeys(keys[one]!, keys[other]!) || ids[one]! - ids[other]!)
        .map((arrival) => docOfArrival[arrival]!);
      return { docs, places: inverse(docs) };
    });
    const numbers = recordOf(NUMBERS, (name) => {
      const { values } = this.numbers[name];
      return new Float64Array(ids.length).map((_, doc) => values[arrivals[doc]!]!);
    });
    const workIds = KeyTable.sizedFor(ids.length);
    numbers.id.forEach((id, doc) => workIds.add(id, doc));
    return {
      numbers,
      orders,
      workIds: workIds.data(),
      cards: this.cards.arrange(arrivals),
      ...this.finishFacets(arrivals),
    };
  }

  private finishFacets(arrivals: Uint32Array): Pick<StockData, 'facets' | 'tallies'> {
    const lists = this.facets.arrange(arrivals);
    const { docs, starts } = invert(lists, this.facetValues.length);
    return {
      facets: this.facetValues.map(([facet, value], id) => [
        facet,
        value,
        pack(docs.subarray(starts[id], starts[id + 1])),
      ]),
      tallies: packTallies(
        lists,
        this.facetValues.map(([facet]) => COUNTED_FACETS.has(facet)),
      ),
    };
  }
}
