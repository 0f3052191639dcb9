import { Formik, setIn, useFormikContext, type FormikHelpers, type FormikProps, type FormikValues } from 'formik';
import { useContext, useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { useBlocker, useInRouterContext } from 'react-router';
import { CallFailure } from '../../api/http';
import { refreshAll } from '../../api/queries';
import { toast } from '../../hooks/toasts';
import { Button } from './Button';
import { DiscardQuestion, UnsavedForms } from './Overlays';
import { Notice } from './States';

interface Props<Values> {
  initial: Values;
  /** Saves. A refusal is shown in the form: a 422's `fields` beside the fields of those names, anything else below. */
  onSubmit: (values: Values) => Promise<unknown>;
  /** Toasted after saving. */
  done?: string;
  submitLabel?: string;
  /** Adds a Cancel button. */
  onCancel?: () => void;
  /** Goes back to `initial` after saving, for a form that is used again and again. */
  clears?: boolean;
  /** One button as wide as the form. */
  wide?: boolean;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

function LeavingGuard(): ReactNode {
  const blocker = useBlocker(({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname);
  useEffect(() => {
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, []);
  return blocker.state === 'blocked' && <DiscardQuestion onDiscard={blocker.proceed} onKeep={blocker.reset} />;
}

/** Has the overlay around the form, or else the page, ask before its changes are lost. */
function UnsavedGuard(): ReactNode {
  const id = useId();
  const overlay = useContext(UnsavedForms);
  useEffect(() => {
    overlay?.add(id);
    return () => void overlay?.delete(id);
  }, [overlay, id]);
  return useInRouterContext() && !overlay && <LeavingGuard />;
}

function Frame({ children }: { children: ReactNode }): ReactElement {
  const { handleSubmit, isSubmitting, submitCount, dirty } = useFormikContext();
  const element = useRef<HTMLFormElement>(null);
  useEffect(() => {
    if (submitCount && !isSubmitting) element.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }, [submitCount, isSubmitting]);
  return (
    <form ref={element} noValidate onSubmit={handleSubmit} className="flex flex-col gap-4">
      {children}
      {dirty && !isSubmitting && <UnsavedGuard />}
    </form>
  );
}

/** The one form: Formik, with the fields of `Fields.tsx` inside it. The server's schema holds the rules. */
export function Form<Values extends FormikValues>(props: Props<Values>): ReactElement {
  const { initial, onSubmit, done, submitLabel = 'Save', onCancel, clears, wide, children } = props;
  const shownFields = useRef<FormikProps<Values>>(null);

  async function submit(values: Values, form: FormikHelpers<Values>): Promise<void> {
    form.setStatus(undefined);
    try {
      await onSubmit(values);
    } catch (error) {
      const faults = Object.entries((error instanceof CallFailure && error.body.fields) || {});
      const placed = faults.filter(([name]) => name && shownFields.current?.getFieldMeta(name).touched === true);
      form.setErrors(placed.reduce((errors, [name, message]) => setIn(errors, name, message), {}));
      if (placed.length === 0 || placed.length < faults.length) form.setStatus((error as Error).message);
      return;
    }
    form.resetForm({ values: clears ? initial : values });
    if (done) toast(done);
    void refreshAll();
  }

  return (
    <Formik innerRef={shownFields} initialValues={initial} onSubmit={submit} validateOnBlur={false}>
      {(form) => (
        <Frame>
          {typeof children === 'function' ? children(form) : children}
          {form.status && <Notice>{form.status}</Notice>}
          <div className={`flex gap-2 pt-1 ${wide ? 'flex-col' : ''}`}>
            <Button type="submit" look="filled" busy={form.isSubmitting}>
              {submitLabel}
            </Button>
            {onCancel && <Button onClick={onCancel}>Cancel</Button>}
          </div>
        </Frame>
      )}
    </Formik>
  );
}
