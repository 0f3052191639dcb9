import { setIn, useFormikContext, type FormikValues } from 'formik';
import { useState, type ReactElement, type ReactNode } from 'react';
import { CallFailure } from '../../../api/http';
import { Button } from '../../../components/kit/Button';
import { Form } from '../../../components/kit/Form';
import { Dialog } from '../../../components/kit/Overlays';
import { toast } from '../../../hooks/toasts';
import { changesBetween, type Change } from './merge';

const UNSAID = ['id', 'url', 'thumbnailUrl'];

/** A field's value in a few lines of plain text, to tell two versions apart by. */
function spell(value: unknown): string {
  if (typeof value === 'boolean' || value === 'true' || value === 'false') return `${value}` === 'true' ? 'Yes' : 'No';
  if (Array.isArray(value)) return value.map((item) => spell(item) || '–').join('\n');
  if (typeof value !== 'object' || !value) return String(value ?? '');
  return Object.entries(value)
    .flatMap(([key, part]) => (UNSAID.includes(key) || part === false ? [] : part === true ? key : spell(part)))
    .filter(Boolean)
    .join(' · ');
}

interface CombineProps {
  base: FormikValues;
  theirs: FormikValues;
  labelOf: (path: string) => string;
  onCombined: () => void;
  onClose: () => void;
}

function Combine({ base, theirs, labelOf, onCombined, onClose }: CombineProps): ReactElement {
  const form = useFormikContext<FormikValues>();
  const changes = changesBetween(base, form.values, theirs);
  const joinable = changes.filter(({ clashes }) => !clashes);
  const clashing = changes.filter(({ clashes }) => clashes);
  const [kept, setKept] = useState<Record<string, 'mine' | 'theirs'>>({});
  const valueOf = (change: Change): unknown => change[kept[change.path] ?? 'joined'];

  function combine(): void {
    void form.setValues(changes.reduce((values, change) => setIn(values, change.path, valueOf(change)), form.values));
    form.setStatus(undefined);
    onCombined();
    toast('The changes are combined. Check them, then save.');
  }

  return (
    <Dialog title="Someone else saved first" onClose={onClose}>
      <p>Nothing that you typed is lost. Combine your changes with theirs, then save again.</p>
      {joinable.length > 0 && (
        <p>
          <span className="font-medium">Their changes that fit with yours: </span>
          {joinable.map(({ path }) => labelOf(path)).join(', ')}
        </p>
      )}
      {clashing.map((change) => (
        <fieldset key={change.path} className="flex min-w-0 flex-col gap-2">
          <legend className="mb-2 font-medium">You both changed: {labelOf(change.path)}</legend>
          {(['mine', 'theirs'] as const).map((side) => (
            <label
              key={side}
              className="flex gap-3 rounded-lg border border-line-strong p-3 has-checked:border-accent has-checked:bg-tint"
            >
              <input
                type="radio"
                name={`keep ${change.path}`}
                className="mt-0.5 size-4 shrink-0"
                onChange={() => setKept({ ...kept, [change.path]: side })}
              />
              <span className="min-w-0 wrap-break-word whitespace-pre-line">
                <span className="block font-medium">Keep {side}</span>
                {spell(change[side]) || 'Empty'}
              </span>
            </label>
          ))}
        </fieldset>
      ))}
      <div className="flex justify-end gap-2">
        <Button onClick={onClose}>Not now</Button>
        <Button look="filled" disabled={clashing.some(({ path }) => !kept[path])} onClick={combine}>
          Combine
        </Button>
      </div>
    </Dialog>
  );
}

interface Props<Saved, Values> {
  saved: Saved;
  valuesOf: (saved: Saved) => Values;
  save: (values: Values, version: number) => Promise<Saved>;
  labelOf: (path: string) => string;
  done: string;
  submitLabel?: string;
  children: ReactNode;
}

/** The form of a versioned record. When another editor has saved first, it helps to combine the two edits. */
export function SharedForm<Saved extends { version: number }, Values extends FormikValues>(
  props: Props<Saved, Values>,
): ReactElement {
  const { saved, valuesOf, save, labelOf, children, ...form } = props;
  const [base, setBase] = useState(saved);
  const [theirs, setTheirs] = useState<Saved>();

  async function submit(values: Values): Promise<void> {
    try {
      setBase(await save(values, base.version));
    } catch (error) {
      if (error instanceof CallFailure && error.body.code === 'edit_conflict') setTheirs(error.body.current as Saved);
      throw error;
    }
  }

  return (
    <Form {...form} initial={valuesOf(base)} onSubmit={submit}>
      {children}
      {theirs && (
        <Combine
          base={valuesOf(base)}
          theirs={valuesOf(theirs)}
          labelOf={labelOf}
          onClose={() => setTheirs(undefined)}
          onCombined={() => {
            setBase(theirs);
            setTheirs(undefined);
          }}
        />
      )}
    </Form>
  );
}
