import { invalid } from '@library/domain/errors';
import { fieldsOf, valuesOf, type MarcField, type MarcRecord } from '../../../formats/marc/record';
import { cleanText, type Item } from './entry';

/** Where a system writes its items. Each string lists subfield codes, best first. */
export interface ItemLayout {
  tag: string;
  library: string;
  call: string[];
  barcode: string;
  state(field: MarcField): Item['state'];
}

const ON_SHELF = /^(available|reshelving|in|on shelf|in place|-)?$/i;
const GONE = /withdrawn|discard|weed|deleted/i;
const SIRSI_AWAY = /^(checked-?out|lost|missing|in-?transit|in-?proc|on-?order|holds|repair|bindery|damaged)/i;

/** What a status in words means for lending. */
function stateOfStatus(status: string): Item['state'] {
  if (GONE.test(status)) return 'withdrawn';
  return ON_SHELF.test(status.trim()) ? 'on_shelf' : 'unavailable';
}

const isSet = (field: MarcField, codes: string): boolean => valuesOf(field, codes).some((flag) => !/^0?$/.test(flag));

const KOHA: ItemLayout = {
  tag: '952',
  library: 'ab',
  call: ['o'],
  barcode: 'p',
  // $0 withdrawn, $1 lost, $7 not for loan, $q due date.
  state: (field) => (isSet(field, '0') ? 'withdrawn' : isSet(field, '17q') ? 'unavailable' : 'on_shelf'),
};
const EVERGREEN: ItemLayout = {
  tag: '852',
  library: 'ba',
  call: ['kjm', 'hi'],
  barcode: 'p',
  state: (field) => {
    const flags = valuesOf(field, 'x');
    if (flags.includes('hidden')) return 'withdrawn';
    return flags.includes('noncirculating') ? 'unavailable' : stateOfStatus(valuesOf(field, 's')[0] ?? '');
  },
};
const sirsi = (tag: string): ItemLayout => ({
  tag,
  library: 'm',
  call: ['a'],
  barcode: 'i',
  // $k current and $l home location, $r whether it circulates.
  state: (field) => {
    const locations = valuesOf(field, 'kl');
    if (locations.some((location) => GONE.test(location))) return 'withdrawn';
    const away = valuesOf(field, 'r')[0] === 'N' || locations.some((location) => SIRSI_AWAY.test(location));
    return away ? 'unavailable' : 'on_shelf';
  },
});
const LAYOUTS = [KOHA, EVERGREEN, sirsi('999'), sirsi('949')];

/** The layouts to try: all that are known, or the one that `952` or `945:library=l,barcode=i` names. */
export function itemLayouts(itemField: string | undefined): ItemLayout[] {
  if (!itemField) return LAYOUTS;
  const [tag = '', ...settings] = itemField.trim().split(/\s*[:,]\s*/);
  const known = LAYOUTS.find((layout) => layout.tag === tag);
  const codes = Object.fromEntries(settings.map((setting) => setting.replaceAll('$', '').split('=')));
  const understood = settings.every((setting) => /^(library|barcode|call|status)=(\$?[a-z\d])+$/.test(setting));
  if (!/^\d{3}$/.test(tag) || !understood || !(known || codes.library)) {
    throw invalid(
      'The item field must be 952, 852, 949 or 999, or a tag with its subfields, such as 945:library=l,barcode=i,call=ab,status=s.',
    );
  }
  const base = known ?? { tag, library: '', call: [], barcode: '', state: () => 'on_shelf' as const };
  return [
    {
      tag,
      library: codes.library ?? base.library,
      barcode: codes.barcode ?? base.barcode,
      call: codes.call ? [codes.call] : base.call,
      state: codes.status ? (field) => stateOfStatus(valuesOf(field, codes.status)[0] ?? '') : base.state,
    },
  ];
}

function itemsIn(record: MarcRecord, layout: ItemLayout): Item[] {
  return fieldsOf(record, layout.tag)
    .map((field) => ({
      branches: [...layout.library].flatMap((code) => valuesOf(field, code).map(cleanText)).filter(Boolean),
      callNumber: layout.call.map((codes) => cleanText(valuesOf(field, codes).join(' '))).find(Boolean) ?? '',
      barcode: cleanText(valuesOf(field, layout.barcode)[0] ?? ''),
      state: layout.state(field),
    }))
    .filter(({ branches }) => branches.length);
}

/** A record's items, from one layout only: a record that moved between systems keeps the old one's fields too. */
export function readItems(record: MarcRecord, layouts: ItemLayout[]): Item[] {
  const found = layouts.map((layout) => itemsIn(record, layout)).filter((items) => items.length);
  return found.find((items) => items.some(({ barcode }) => barcode)) ?? found[0] ?? [];
}
