import { invalid } from '@library/domain/errors';
import type { Member } from '@library/domain/schemas/member';
import { memberDetailsSchema } from '@library/domain/schemas/memberAdmin';
import { headerKey, type Columns } from '../../formats/csv/columns';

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
    synonyms: ['full name', 'member name', 'patron name', 'borrower name', '이름', '성명'],
  },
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
export const MEMBER_FILE_HEADERS = Object.values(MEMBER_FILE_COLUMNS).map(({ label }) => label);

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

/** No message quotes a cell: in a row whose cells have slipped, any of them could be the password. */
export function readMemberRow(values: Record<MemberColumn, string>): MemberEntry {
  const details = memberDetailsSchema.safeParse({ memberNo: values.memberNo, name: values.name.replace(/\s+/g, ' ') });
  if (!details.success) throw invalid(details.error.issues[0]!.message);
  const { memberNo, name } = details.data;
  if (NUMBER_ROUNDED_BY_A_SPREADSHEET.test(memberNo)) {
    throw invalid('A spreadsheet has rounded the member ID. Format the column as text and enter it again.');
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
