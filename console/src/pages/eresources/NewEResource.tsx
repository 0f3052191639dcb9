import type { EResource, MediaUpload } from '@library/domain/schemas/eresource';
import type { ReactElement } from 'react';
import { deleteJson, postJson } from '../../api/http';
import { Button } from '../../components/kit/Button';
import { FieldRow, SelectField, TextArea, TextField } from '../../components/kit/Fields';
import { Form } from '../../components/kit/Form';
import { Drawer } from '../../components/kit/Overlays';
import { Notice } from '../../components/kit/States';
import { useAction } from '../../hooks/useAction';
import { FileSummary } from './FileSummary';
import { TitleChoice } from './TitleChoice';

const DESTINATIONS = [
  { value: 'new', label: 'A new title' },
  { value: 'existing', label: 'A title in the catalogue' },
];

function DetailFields(): ReactElement {
  return (
    <>
      <TextField name="title" label="Title" required />
      <TextField name="subtitle" label="Subtitle" />
      <TextField name="author" label="Author" />
      <FieldRow>
        <TextField name="publisher" label="Publisher" />
        <TextField name="year" label="Year" type="number" />
      </FieldRow>
      <FieldRow>
        <TextField name="isbn" label="ISBN" />
        <TextField name="language" label="Language" />
      </FieldRow>
      <TextField name="category" label="Category" hint="Members browse the e-library by category." />
      <TextArea name="description" label="Description" />
    </>
  );
}

interface Props {
  upload: MediaUpload;
  onOpen: (titleId: string) => void;
  onClose: () => void;
}

/** Gives an uploaded file its title and licences. Closing it discards the file. */
export function NewEResource({ upload, onOpen, onClose }: Props): ReactElement {
  const { id: uploadId, fields, match, sameFileTitleId } = upload;
  const discard = useAction(() => deleteJson(`/staff/eresources/uploads/${uploadId}`));
  const cancel = (): void => {
    discard.mutate();
    onClose();
  };
  const initial = {
    ...fields,
    year: fields.year ?? '',
    isbn: fields.isbn ?? '',
    licences: 1,
    destination: match ? 'existing' : 'new',
    titleId: match?.id ?? '',
  };

  async function publish({ destination, titleId, licences, ...details }: typeof initial): Promise<void> {
    const title =
      destination === 'new'
        ? { ...details, year: details.year || null, isbn: details.isbn.trim() || null }
        : { titleId };
    await postJson<EResource>('/staff/eresources', { ...title, uploadId, licences });
    onClose();
  }

  return (
    <Drawer title="Add to the e-library" onClose={cancel}>
      <FileSummary file={upload} />
      {sameFileTitleId ? (
        <>
          <Notice tone="caution">This very file is in the e-library already.</Notice>
          <Button
            data-first
            onClick={() => {
              cancel();
              onOpen(sameFileTitleId);
            }}
          >
            Open its title
          </Button>
        </>
      ) : (
        <Form initial={initial} onSubmit={publish} onCancel={cancel} submitLabel="Add" done="Members can borrow it now">
          {({ values, setFieldValue }) => (
            <>
              <FieldRow>
                <SelectField name="destination" label="Add as" choices={DESTINATIONS} />
                <TextField name="licences" label="Licences" type="number" min={0} required first />
              </FieldRow>
              {values.destination === 'new' ? (
                <DetailFields />
              ) : (
                <TitleChoice upload={upload} onSearch={() => void setFieldValue('titleId', '', false)} />
              )}
            </>
          )}
        </Form>
      )}
    </Drawer>
  );
}
