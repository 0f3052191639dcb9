import type { CatalogueRecord, Copy } from '@library/domain/schemas/catalogue';
import { Pencil, Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { postJson, putJson } from '../../api/http';
import { Badge, type Tone } from '../../components/kit/Badge';
import { Button, IconButton } from '../../components/kit/Button';
import { FieldRow, SelectField, TextField } from '../../components/kit/Fields';
import { Form } from '../../components/kit/Form';
import { Dialog } from '../../components/kit/Overlays';
import { Section } from '../../components/kit/Page';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';

const STATES: Record<Copy['state'], { label: string; tone: Tone }> = {
  on_shelf: { label: 'On the shelf', tone: 'good' },
  on_loan: { label: 'On loan', tone: 'caution' },
  in_transit: { label: 'In transit', tone: 'caution' },
  set_aside: { label: 'Set aside', tone: 'caution' },
  unavailable: { label: 'Not for loan', tone: 'plain' },
  withdrawn: { label: 'Withdrawn', tone: 'bad' },
};
/** The others are set by lending, at the desk. */
const STATE_CHOICES = (['on_shelf', 'unavailable', 'withdrawn'] as const).map((value) => ({
  value,
  label: STATES[value].label,
}));
const FIRST_SHOWN = 6;

function AddCopies({ title, onClose }: { title: CatalogueRecord; onClose: () => void }): ReactElement {
  const { own } = useLibraryChoices();
  const initial = {
    libraryId: own.length === 1 ? own[0]!.value : '',
    callNumber: title.copies[0]?.callNumber ?? '',
    barcode: '',
    count: 1,
  };
  return (
    <Dialog title="Add copies" onClose={onClose}>
      <Form
        initial={initial}
        onSubmit={(copies) => postJson(`/staff/titles/${title.id}/copies`, copies).then(onClose)}
        onCancel={onClose}
        submitLabel="Add"
        done="Copies added"
      >
        <SelectField name="libraryId" label="Library" blank="Choose a library" choices={own} required first />
        <FieldRow>
          <TextField name="callNumber" label="Call number" />
          <TextField name="count" label="How many" type="number" min={1} required />
        </FieldRow>
        <TextField name="barcode" label="Barcode" hint="Scan the label, or leave this empty to have one made." />
      </Form>
    </Dialog>
  );
}

function EditCopy({ copy, onClose }: { copy: Copy; onClose: () => void }): ReactElement {
  const { own } = useLibraryChoices();
  const { id, libraryId, state, ...labels } = copy;
  const free = STATE_CHOICES.some(({ value }) => value === state);
  return (
    <Dialog title="Edit copy" onClose={onClose}>
      <Form
        initial={free ? { ...labels, libraryId, state } : labels}
        // Only a changed state is sent: the copy may have been lent since the dialog opened.
        onSubmit={(changes: Partial<Copy>) =>
          putJson(`/staff/copies/${id}`, {
            ...changes,
            state: changes.state === state ? undefined : changes.state,
          }).then(onClose)
        }
        onCancel={onClose}
        done="Copy saved"
      >
        <FieldRow>
          <TextField name="callNumber" label="Call number" first />
          <TextField name="barcode" label="Barcode" required />
        </FieldRow>
        {free ? (
          <FieldRow>
            <SelectField name="libraryId" label="Library" choices={own} />
            <SelectField name="state" label="State" choices={STATE_CHOICES} />
          </FieldRow>
        ) : (
          <p className="text-ink-soft">
            {STATES[state].label}. It can be moved or withdrawn once it is back on the shelf.
          </p>
        )}
      </Form>
    </Dialog>
  );
}

export function Copies({ title }: { title: CatalogueRecord }): ReactElement {
  const { own, nameOf } = useLibraryChoices();
  const [editing, setEditing] = useState<Copy | 'new'>();
  const [showingAll, setShowingAll] = useState(false);
  const isOwn = (copy: Copy): boolean => own.some(({ value }) => value === copy.libraryId);
  const copies = [...title.copies].sort((one, other) => Number(isOwn(other)) - Number(isOwn(one)));
  const close = (): void => setEditing(undefined);
  return (
    <Section
      title="Copies"
      about={copies.length ? undefined : 'None yet, so members see this title as not held.'}
      actions={
        <Button icon={Plus} onClick={() => setEditing('new')}>
          Add copies
        </Button>
      }
    >
      <ul className="divide-y divide-line empty:hidden">
        {copies.slice(0, showingAll ? undefined : FIRST_SHOWN).map((copy) => (
          <li key={copy.id} className="flex min-h-14 items-center gap-2 py-1.5">
            <div className="min-w-0 flex-1 wrap-break-word">
              <p>{nameOf(copy.libraryId)}</p>
              <p className="text-xs text-ink-soft">{[copy.callNumber, copy.barcode].filter(Boolean).join(' · ')}</p>
            </div>
            <Badge tone={STATES[copy.state].tone}>{STATES[copy.state].label}</Badge>
            {isOwn(copy) && (
              <IconButton icon={Pencil} label={`Edit copy ${copy.barcode}`} onClick={() => setEditing(copy)} />
            )}
          </li>
        ))}
      </ul>
      {copies.length > FIRST_SHOWN && (
        <Button look="quiet" onClick={() => setShowingAll(!showingAll)}>
          {showingAll ? 'Show fewer' : `Show all ${copies.length} copies`}
        </Button>
      )}
      {editing === 'new' ? (
        <AddCopies title={title} onClose={close} />
      ) : (
        editing && <EditCopy copy={editing} onClose={close} />
      )}
    </Section>
  );
}
