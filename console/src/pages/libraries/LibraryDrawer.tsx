import type { LibraryDetail } from '@library/domain/schemas/library';
import type { LibraryRecord } from '@library/domain/schemas/libraryDraft';
import type { ReactElement } from 'react';
import { postJson } from '../../api/http';
import { TextField } from '../../components/kit/Fields';
import { Form } from '../../components/kit/Form';
import { Dialog, Drawer } from '../../components/kit/Overlays';
import { Answered, Notice } from '../../components/kit/States';
import { STEADY, useAnswer } from '../../hooks/useAnswer';
import { LibraryEditor } from './editor/LibraryEditor';
import { PhonePage } from './preview/PhonePage';

interface Props {
  id: string;
  name: string;
  onClose: () => void;
}

export function EditingDrawer({ id, name, onClose }: Props): ReactElement {
  const record = useAnswer<LibraryRecord>(`/staff/libraries/${id}`, undefined, STEADY);
  return (
    <Drawer title={name} onClose={onClose}>
      <Answered query={record}>{(library) => <LibraryEditor library={library} />}</Answered>
    </Drawer>
  );
}

export function ReadingDrawer({ id, name, onClose }: Props): ReactElement {
  const detail = useAnswer<LibraryDetail>(`/libraries/${id}`);
  return (
    <Drawer title={name} onClose={onClose}>
      <Notice tone="plain">Only this library’s staff and administrators can edit its page.</Notice>
      <section aria-label="Preview" tabIndex={0} className="overflow-hidden rounded-2xl bg-parchment wrap-break-word">
        <Answered query={detail}>{(page) => <PhonePage page={page} />}</Answered>
      </section>
    </Drawer>
  );
}

export function NewLibrary({
  onAdded,
  onClose,
}: Pick<Props, 'onClose'> & { onAdded: (library: LibraryRecord) => void }): ReactElement {
  return (
    <Dialog title="Add a library" onClose={onClose}>
      <Form
        initial={{ name: '', code: '' }}
        onSubmit={({ name, code }) =>
          postJson<LibraryRecord>('/staff/libraries', { name, code: code.trim() || null }).then(onAdded)
        }
        submitLabel="Add"
        done="The library is added."
      >
        <TextField name="name" label="Name" hint="Members see it at once. You fill in its page next." required first />
        <TextField name="code" label="Branch code" hint="As in your catalogue files, if it has one." />
      </Form>
    </Dialog>
  );
}
