import { FieldArray, useField, type FieldArrayRenderProps } from 'formik';
import { ArrowDown, ArrowUp, Plus, Trash2 } from 'lucide-react';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { Button, IconButton } from '../../../components/kit/Button';

interface Props<Item> {
  name: string;
  /** What one row is, in lower case: "season". */
  noun: string;
  max: number;
  /** A new row. Without it rows come from elsewhere. */
  blank?: Item;
  /** Members see the rows in this order, so they can be moved. */
  ordered?: boolean;
  children: (path: string, item: Item) => ReactNode;
}

/** A list in a form, whose rows are added, removed and moved by buttons that the focus follows. */
export function Rows<Item>({ name, noun, max, blank, ordered, children }: Props<Item>): ReactElement {
  const [{ value: items }] = useField<Item[]>(name);
  const element = useRef<HTMLDivElement>(null);
  const [said, say] = useState('');
  const [removed, setRemoved] = useState<{ at: number; item: Item }>();
  const focusIn = (row: number, selector: string): void =>
    element.current!.children[row]?.querySelector<HTMLElement>(selector)?.focus();

  function move(list: FieldArrayRenderProps, at: number, step: number): void {
    if (!items[at + step]) return;
    flushSync(() => list.swap(at, at + step));
    focusIn(at + step, `[data-step="${step}"]`);
    say(`Moved the ${noun} to place ${at + step + 1} of ${items.length}.`);
  }

  function remove(list: FieldArrayRenderProps, at: number): void {
    flushSync(() => {
      setRemoved({ at, item: items[at]! });
      list.remove(at);
    });
    focusIn(items.length - 1, '[data-undo]');
  }

  function insert(list: FieldArrayRenderProps, at: number, item: Item): void {
    flushSync(() => {
      setRemoved(undefined);
      list.insert(at, item);
    });
    focusIn(at, 'input, select');
  }

  return (
    <FieldArray name={name}>
      {(list) => (
        <div ref={element} className="flex flex-col gap-3">
          {items.map((item, at) => {
            const row = `${noun} ${at + 1}`;
            return (
              <div key={at} role="group" aria-label={row} className="rounded-xl border border-line bg-parchment/60">
                <div className="flex items-center pt-1 pr-1 pl-4 text-ink-soft">
                  <p className="flex-1 text-xs font-semibold tracking-wide uppercase">{row}</p>
                  {ordered &&
                    [-1, 1].map((step) => (
                      <IconButton
                        key={step}
                        icon={step < 0 ? ArrowUp : ArrowDown}
                        label={`Move ${row} ${step < 0 ? 'up' : 'down'}`}
                        data-step={step}
                        aria-disabled={!items[at + step]}
                        onClick={() => move(list, at, step)}
                      />
                    ))}
                  <IconButton icon={Trash2} label={`Remove ${row}`} onClick={() => remove(list, at)} />
                </div>
                <div className="flex flex-col gap-3 px-4 pb-4">{children(`${name}.${at}`, item)}</div>
              </div>
            );
          })}
          <div className="flex flex-wrap items-center gap-2">
            {blank && items.length < max && (
              <Button icon={Plus} onClick={() => insert(list, items.length, blank)}>
                Add {noun}
              </Button>
            )}
            {items.length >= max && <p className="text-ink-soft">The limit is {max}.</p>}
            {removed && (
              <Button data-undo look="quiet" onClick={() => insert(list, removed.at, removed.item)}>
                Put the {noun} back
              </Button>
            )}
            <p aria-live="polite" className="sr-only">
              {said}
            </p>
          </div>
        </div>
      )}
    </FieldArray>
  );
}
