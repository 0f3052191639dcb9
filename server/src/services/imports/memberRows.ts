import { withSurname } from '@library/domain/catalogue/names';
import { invalid } from '@library/domain/errors';
import type { Member } from '@library/domain/schemas/member';
import { memberDetailsSchema } from '@library/domain/schemas/memberAdmin';
import { headerKey, type Columns, type Mapping } from '../../formats/csv/columns';
import type { CsvRow } from '../../formats/csv/read';

export const MEMBER_FILE_COLUMNS = {
  memberNo: {
    label: 'member no',
    required: true,
    synonyms: [
      'member number',
      'member id',
      'membership number',
      'membership no',
      'card number',
      'card no',
      'library card',
      'barcode',
      'patron id',
      'borrower number',
      'number',
      'id',
      '회원번호',
    ],
  },
  name: {
    label: 'name',
    required: true,
    synonyms: [
      'full name',
      'member name',
      'patron name',
      'borrower name',
      '이름',
      '성명',
      'first name',
      'forename',
      'forenames',
      'given name',
    ],
  },
  surname: { label: 'surname', synonyms: ['last name', 'family name'] },
  password: {
    label: 'password',
    required: true,
    secret: true,
    synonyms: ['pin', 'passcode', 'initial password', 'pwd', '비밀번호'],
  },
  library: {
    label: 'home library',
    synonyms: ['home branch', 'library', 'branch', 'branch code', 'library code', 'home library code', '소속도서관'],
  },
  consent: { label: 'consent', synonyms: ['consent given', 'consented', 'has consented', 'agreed', '동의'] },
  status: { label: 'status', synonyms: ['member status', 'account status', '상태'] },
} satisfies Columns;
export type MemberColumn = keyof typeof MEMBER_FILE_COLUMNS;
export const MEMBER_FILE_HEADERS = (['memberNo', 'name', 'password', 'library', 'consent', 'status'] as const).map(
  (key) => MEMBER_FILE_COLUMNS[key].label,
);

export interface MemberEntry {
  memberNo: string;
  name: string;
  password: string;
  library: string;
  consentGiven: boolean;
  /** Undefined when the cell is empty. */
  status: Member['status'] | undefined;
}

const spelled = <Value>(value: Value, spellings: string): [string, Value][] =>
  spellings.split(' ').map((spelling) => [headerKey(spelling), value]);
const CONSENT = new Map([
  ...spelled(true, 'yes y true t 1 given agreed ja oui sí wahr vrai 예 동의'),
  ...spelled(false, 'no n false f 0 none withdrawn nein non falsch faux 아니오 미동의'),
]);
const STATUS = new Map([
  ...spelled('active' as const, 'active 정상'),
  ...spelled('suspended' as const, 'suspended blocked barred 정지'),
]);

const NUMBER_ROUNDED_BY_A_SPREADSHEET = /^\d([.,]\d+)?E\+\d+$/i;

function chosen<Value>(cell: string, meanings: Map<string, Value>, rule: string): Value | undefined {
  const value = meanings.get(headerKey(cell));
  if (cell && value === undefined) throw invalid(rule);
  return value;
}

/**
 * Whether a missing or split cell has moved the password into another column, where it would be stored and shown: the
 * row stops short of the password's place, or that place holds what belongs beside it.
 */
export function hasSlipped(
  { cells, values }: CsvRow<MemberColumn>,
  mapping: Mapping<MemberColumn>,
  libraries: Map<string, unknown>,
): boolean {
  if (cells.length <= mapping.password!) return true;
  const beside = [
    ['library', libraries],
    ['consent', CONSENT],
    ['status', STATUS],
  ] as const;
  return beside.some(([column, known]) => {
    if (mapping[column] === undefined || known.has(headerKey(values[column]))) return false;
    const endsSplitName = values[column] !== '' && values.password.startsWith(' ');
    return endsSplitName || known.has(headerKey(values.password));
  });
}

/** No message quotes a cell: in a row whose cells have slipped, any of them could be the password. */
export function readMemberRow(values: Record<MemberColumn, string>): MemberEntry {
  const fullName = withSurname(values.name, values.surname).replace(/\s+/g, ' ');
  const details = memberDetailsSchema.safeParse({ memberNo: values.memberNo, name: fullName });
  if (!details.success) throw invalid(details.error.issues[0]!.message);
  const { memberNo, name } = details.data;
  for (const [label, cell] of Object.entries({ 'member ID': memberNo, password: values.password })) {
    if (NUMBER_ROUNDED_BY_A_SPREADSHEET.test(cell)) {
      throw invalid(`A spreadsheet has rounded the ${label}. Format the column as text and enter it again.`);
    }
  }
  return {
    memberNo,
    name,
    password: values.password,
    library: values.library,
    consentGiven: chosen(values.consent, CONSENT, 'Consent must be yes, no or empty.') ?? false,
    status: chosen(values.status, STATUS, 'Status must be active, suspended or empty.'),
  };
}
