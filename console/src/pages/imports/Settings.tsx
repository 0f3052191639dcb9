import type { ImportOptions, ImportPreview } from '@library/domain/schemas/imports';
import { useId, useState, type ReactElement } from 'react';
import { Button } from '../../components/kit/Button';
import { Options } from '../../components/kit/Filters';
import { Panel } from '../../components/kit/Page';
import { useLibraryChoices, type Choice } from '../../hooks/useLibraryChoices';

const ENCODINGS = Object.entries({
  'windows-1252': 'Western European (Windows-1252)',
  'windows-1250': 'Central European (Windows-1250)',
  'windows-1251': 'Cyrillic (Windows-1251)',
  'windows-1253': 'Greek (Windows-1253)',
  'windows-1254': 'Turkish (Windows-1254)',
  'windows-1255': 'Hebrew (Windows-1255)',
  'windows-1256': 'Arabic (Windows-1256)',
  'utf-16le': 'Unicode text (UTF-16)',
  macintosh: 'Mac Roman',
  'euc-kr': 'Korean (EUC-KR)',
  shift_jis: 'Japanese (Shift JIS)',
  gb18030: 'Simplified Chinese (GB 18030)',
  big5: 'Traditional Chinese (Big5)',
}).map(([value, label]) => ({ value, label }));
const FORMAT_NAMES = { csv: 'CSV', marc: 'Binary MARC 21', marcxml: 'MARCXML' };
const GRID = 'grid gap-x-4 gap-y-3 sm:grid-cols-2 lg:grid-cols-4';
const MAX_BRANCHES_SHOWN = 200;

interface Props {
  options: ImportOptions;
  onChange: (changes: ImportOptions) => void;
}

interface SettingProps {
  label: string;
  value: string | undefined;
  blank: string;
  choices: Choice[];
  onChange: (value: string) => void;
}

/** A choice that applies at once, with no form around it. */
function Setting({ label, value = '', blank, choices, onChange }: SettingProps): ReactElement {
  const id = useId();
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={id} className="truncate font-medium first-letter:uppercase">
        {label}
      </label>
      <select
        id={id}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        className={`control truncate ${value ? '' : 'text-ink-soft'}`}
      >
        <Options blank={blank} choices={choices} />
      </select>
    </div>
  );
}

/** A record with one entry set, or removed when there is no value. */
function withEntry<Value>(record: Record<string, Value>, key: string, value: Value | undefined): Record<string, Value> {
  const { [key]: _, ...others } = record;
  return value === undefined ? others : { ...others, [key]: value };
}

function Columns({ preview, options, onChange }: Props & { preview: ImportPreview }): ReactElement {
  const [showingAll, setShowingAll] = useState(false);
  const mapping = options.mapping ?? preview.mapping;
  const [matchedAtFirst] = useState(mapping);
  const choices = preview.headers.map((header, place) => ({
    value: String(place),
    label: header || `Column ${place + 1}`,
  }));
  const shown = preview.columns.filter(({ key, required }) => showingAll || required || key in matchedAtFirst);
  const unread = choices.filter((_, place) => !Object.values(mapping).includes(place)).map(({ label }) => label);
  return (
    <>
      <div className={GRID}>
        {shown.map(({ key, label, required }) => (
          <Setting
            key={key}
            label={label.replace('isbn', 'ISBN') + (required ? ' (required)' : '')}
            value={mapping[key]?.toString()}
            blank="Not in the file"
            choices={choices}
            onChange={(place) => onChange({ mapping: withEntry(mapping, key, place ? Number(place) : undefined) })}
          />
        ))}
      </div>
      {unread.length > 0 && (
        <div className="flex items-center gap-4">
          <p className="line-clamp-2 flex-1 text-ink-soft">Not matched: {unread.join(', ')}</p>
          {shown.length < preview.columns.length && (
            <Button onClick={() => setShowingAll(true)}>Match more columns</Button>
          )}
        </div>
      )}
    </>
  );
}

function ItemField({ options, onChange }: Props): ReactElement {
  const id = useId();
  return (
    <div className="flex flex-col gap-1.5 sm:col-span-2">
      <label htmlFor={id} className="font-medium">
        Item field
      </label>
      <input
        id={id}
        aria-describedby={`${id}-hint`}
        defaultValue={options.itemField}
        maxLength={200}
        placeholder="Koha 952, Evergreen 852, Sirsi 949 or 999"
        onBlur={({ target }) => onChange({ itemField: target.value.trim() || undefined })}
        onKeyDown={({ key, currentTarget }) =>
          key === 'Enter' && onChange({ itemField: currentTarget.value.trim() || undefined })
        }
        className="control"
      />
      <p id={`${id}-hint`} className="text-xs text-ink-soft">
        For another system, give the tag and subfields: 945:library=l,barcode=i,call=a,status=s
      </p>
    </div>
  );
}

export function FileSettings({ preview, options, onChange }: Props & { preview: ImportPreview }): ReactElement {
  const { format, headers } = preview;
  return (
    <Panel
      title="File"
      about={`${FORMAT_NAMES[format]}${headers.length ? '. Check which of its columns is read as what.' : ''}`}
    >
      <div className={GRID}>
        {format !== 'marc' && (
          <Setting
            label="Encoding"
            value={options.encoding}
            blank="UTF-8"
            choices={ENCODINGS}
            onChange={(encoding) => onChange({ encoding: encoding || undefined })}
          />
        )}
        {format !== 'csv' && <ItemField options={options} onChange={onChange} />}
      </div>
      {headers.length > 0 && <Columns key={headers.join()} preview={preview} options={options} onChange={onChange} />}
    </Panel>
  );
}

export function BranchSettings({ unknown, options, onChange }: Props & { unknown: string[] }): ReactElement | null {
  const { all } = useLibraryChoices();
  const { branches = {} } = options;
  const codes = [...new Set([...Object.keys(branches), ...unknown])].slice(0, MAX_BRANCHES_SHOWN).sort();
  if (!codes.length) return null;
  return (
    <Panel
      title="Branch codes"
      about="The file has these codes, but no library does. Choose the library that each stands for."
    >
      <div className={GRID}>
        {codes.map((code) => (
          <Setting
            key={code}
            label={code}
            value={branches[code]}
            blank="Leave its copies out"
            choices={all.map(({ value, label }) => ({ value: `#${value}`, label }))}
            onChange={(library) => onChange({ branches: withEntry(branches, code, library || undefined) })}
          />
        ))}
      </div>
    </Panel>
  );
}
