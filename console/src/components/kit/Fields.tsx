import { Field, useField, type FieldInputProps } from 'formik';
import { useCallback, useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import type { Choice } from '../../hooks/useLibraryChoices';
import { Options } from './Filters';

interface FieldProps {
  name: string;
  label: string;
  hint?: ReactNode;
  required?: boolean;
  /** Takes the focus when its drawer or dialog opens. */
  first?: boolean;
}

type Control = FieldInputProps<string> & { id: string; className: string };

/** A label, a control, and its hint or error, tied together for screen readers. */
function Labelled({
  name,
  label,
  hint,
  required,
  first,
  children,
}: FieldProps & { children: (control: Control) => ReactNode }): ReactElement {
  const id = useId();
  const validate = useCallback(
    (value: unknown) => (required && String(value ?? '').trim() === '' ? `${label} is required.` : undefined),
    [required, label],
  );
  const [field, { touched, error }] = useField<string>({ name, validate });
  const fault = touched && error;
  const control = {
    ...field,
    id,
    value: field.value ?? '',
    className: 'control',
    'aria-required': required,
    'aria-invalid': Boolean(fault),
    'aria-describedby': fault || hint ? `${id}-note` : undefined,
    'data-first': first,
  };
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={id} className="font-medium">
        {label}
      </label>
      {children(control)}
      {(fault || hint) && (
        <p id={`${id}-note`} className={`text-xs ${fault ? 'font-medium text-bad' : 'text-ink-soft'}`}>
          {fault || hint}
        </p>
      )}
    </div>
  );
}

/** With `type="number"` the value is a number, or '' when empty. */
export function TextField({
  name,
  label,
  hint,
  required,
  first,
  ...input
}: FieldProps & ComponentProps<'input'>): ReactElement {
  return (
    <Labelled {...{ name, label, hint, required, first }}>
      {(control) => <input autoComplete="off" {...control} {...input} />}
    </Labelled>
  );
}

export function TextArea({
  rows = 4,
  maxLength,
  ...field
}: FieldProps & { rows?: number; maxLength?: number }): ReactElement {
  return <Labelled {...field}>{(control) => <textarea rows={rows} maxLength={maxLength} {...control} />}</Labelled>;
}

/** `blank` is the wording of the choice whose value is ''. */
export function SelectField({
  choices,
  blank,
  ...field
}: FieldProps & { choices: Choice[]; blank?: string }): ReactElement {
  return (
    <Labelled {...field}>
      {(control) => (
        <select {...control}>
          <Options blank={blank} choices={choices} />
        </select>
      )}
    </Labelled>
  );
}

/** A boolean; or, given a `value`, one member of an array. */
export function CheckField({ label, ...input }: { name: string; label: string; value?: string }): ReactElement {
  return (
    <label className="flex min-h-8 items-center gap-2.5">
      <Field type="checkbox" className="size-4 shrink-0" {...input} />
      {label}
    </label>
  );
}

/** An array of the chosen values. */
export function CheckList({ name, label, choices }: { name: string; label: string; choices: Choice[] }): ReactElement {
  const [, { error }] = useField(name);
  return (
    <fieldset>
      <legend className="mb-1 font-medium">{label}</legend>
      {choices.map((choice) => (
        <CheckField key={choice.value} name={name} {...choice} />
      ))}
      {error && (
        <p role="alert" className="text-xs font-medium text-bad">
          {error}
        </p>
      )}
    </fieldset>
  );
}

/** Fields side by side. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <div className="grid gap-4 sm:auto-cols-fr sm:grid-flow-col">{children}</div>;
}
