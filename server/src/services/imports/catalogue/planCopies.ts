import type { KnownCopy, NewCopy } from '../../../repositories/catalogue/bulk';
import { quoted, type Item } from './entry';

export interface PlacedItem extends Item {
  libraryId: string;
}

/** A library's id and how many of its copies of one title the file has listed, pair after pair. Flat, to stay small. */
export type Listed = number[];

/** Counts one more copy, and returns how many came before it. */
function countCopy(listed: Listed, libraryId: number): number {
  for (let at = 0; at < listed.length; at += 2) if (listed[at] === libraryId) return listed[at + 1]!++;
  listed.push(libraryId, 1);
  return 0;
}

const UNLABELLED = 'no barcode';

/**
 * Works out what a batch's items do to the stored copies. A barcode names its copy. Items without one are counted: the
 * file's third at a library is the title's third copy there. No copy is removed for being absent from a file.
 */
export class CopyPlan {
  readonly created: NewCopy[] = [];
  readonly updated = new Map<string, NewCopy>();
  private readonly byBarcode = new Map<string, KnownCopy | NewCopy>();
  private readonly byHolding = new Map<string, KnownCopy[]>();
  private readonly met = new Set<string>();

  /** `known` are the copies of the batch's titles and of its barcodes, oldest first. */
  constructor(known: KnownCopy[]) {
    for (const copy of known) {
      this.byBarcode.set(copy.barcode, copy);
      // Staff may have moved the copy since, but the file still lists it where it was.
      const holding = `${copy.titleId}-${copy.reported?.split('|')[0] ?? copy.libraryId}`;
      if (!this.byHolding.get(holding)?.push(copy)) this.byHolding.set(holding, [copy]);
    }
  }

  /** Whether the item changes anything. */
  add(titleId: string, item: PlacedItem, listed: Listed, warnings: string[]): boolean {
    const { libraryId, callNumber, barcode, state } = item;
    const labelled = barcode ? this.byBarcode.get(barcode) : undefined;
    if (labelled && labelled.titleId !== titleId) {
      warnings.push(`Barcode ${quoted(barcode)} belongs to another title, so that copy was left out.`);
      return false;
    }
    if (this.met.has(barcode)) return false;
    if (barcode) this.met.add(barcode);
    if (state === 'withdrawn' && !labelled) return false;

    const place = countCopy(listed, Number(libraryId));
    const stored = barcode ? labelled : this.byHolding.get(`${titleId}-${libraryId}`)?.[place];
    const reported = [libraryId, state, callNumber, barcode ? '' : UNLABELLED].join('|');
    const copy = { titleId, libraryId, callNumber, barcode, state, reported };
    if (!stored) {
      this.created.push(copy);
      if (barcode) this.byBarcode.set(barcode, copy);
      return true;
    }
    if (stored.reported === reported || !(barcode || stored.reported?.endsWith(UNLABELLED))) return false;
    this.updated.set(stored.barcode, { ...copy, barcode: stored.barcode });
    return true;
  }
}
