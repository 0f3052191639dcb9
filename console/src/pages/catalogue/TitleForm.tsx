import { FORMATS, formatName, MEDIUMS } from '@library/domain/formats';
import type { CatalogueRecord, TitleDraft } from '@library/domain/schemas/catalogue';
import type { ReactElement } from 'react';
import { postJson, putJson } from '../../api/http';
import { FieldRow, SelectField, TextArea, TextField } from '../../components/kit/Fields';
import { Form } from '../../components/kit/Form';

const KINDS = FORMATS.flatMap((format) =>
  (format === 'print' ? MEDIUMS : (['book'] as const)).map((medium) => ({
    value: `${format} ${medium}`,
    label: formatName(format, medium),
    kind: { format, medium },
  })),
);
const TEXTS = [
  'title',
  'subtitle',
  'author',
  'volume',
  'edition',
  'publisher',
  'year',
  'isbn',
  'language',
  'series',
  'category',
  'description',
  'originalTitle',
  'originalAuthor',
] as const;

type Values = Record<(typeof TEXTS)[number] | 'kind' | 'contributors' | 'subjects', string>;

function valuesOf(title?: CatalogueRecord): Values {
  return {
    ...(Object.fromEntries(TEXTS.map((field) => [field, String(title?.[field] ?? '')])) as Values),
    kind: title ? `${title.format} ${title.medium}` : KINDS[0]!.value,
    contributors: title?.contributors.join('\n') ?? '',
    subjects: title?.subjects.join('\n') ?? '',
  };
}

const lines = (text: string): string[] => text.split('\n').filter((line) => line.trim());

function draftOf({ kind, year, contributors, subjects, ...texts }: Values): TitleDraft {
  return {
    ...texts,
    ...(KINDS.find(({ value }) => value === kind) ?? KINDS[0]!).kind,
    year: year === '' ? null : Number(year),
    contributors: lines(contributors),
    subjects: lines(subjects),
  };
}

interface Props {
  /** Absent for a new title. */
  title?: CatalogueRecord;
  onSaved: (title: CatalogueRecord) => void;
  onCancel?: () => void;
}

export function TitleForm({ title, onSaved, onCancel }: Props): ReactElement {
  const save = (draft: TitleDraft): Promise<CatalogueRecord> =>
    title ? putJson(`/staff/titles/${title.id}`, draft) : postJson('/staff/titles', draft);
  return (
    <Form
      initial={valuesOf(title)}
      onSubmit={(values) => save(draftOf(values)).then(onSaved)}
      onCancel={onCancel}
      done={title ? 'Title saved' : 'Title added'}
    >
      <TextField name="title" label="Title" required first />
      <TextField name="subtitle" label="Subtitle" />
      <TextField name="author" label="Author" />
      <FieldRow>
        <SelectField name="kind" label="Format" choices={KINDS} />
        <TextField name="isbn" label="ISBN" />
      </FieldRow>
      <FieldRow>
        <TextField name="publisher" label="Publisher" />
        <TextField name="year" label="Year" type="number" />
      </FieldRow>
      <FieldRow>
        <TextField name="volume" label="Volume" />
        <TextField name="edition" label="Edition" />
      </FieldRow>
      <FieldRow>
        <TextField name="category" label="Category" />
        <TextField name="language" label="Language" placeholder="English" />
      </FieldRow>
      <TextField name="series" label="Series" />
      <TextArea name="description" label="Description" />
      <TextArea name="contributors" label="Other contributors" hint="One on each line." rows={2} />
      <TextArea name="subjects" label="Subjects" hint="One on each line." rows={2} />
      <FieldRow>
        <TextField name="originalTitle" label="Title in its own script" />
        <TextField name="originalAuthor" label="Author in their own script" />
      </FieldRow>
    </Form>
  );
}
