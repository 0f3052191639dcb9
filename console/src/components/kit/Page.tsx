import type { ReactElement, ReactNode } from 'react';
import { NavLink } from 'react-router';

interface Props {
  title: string;
  /** One line under the title. */
  about?: ReactNode;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  children?: ReactNode;
}

function Heading({ about, actions, children }: Omit<Props, 'title'>): ReactElement {
  return (
    <div className="flex flex-wrap items-start justify-between gap-x-6 gap-y-3">
      <div className="min-w-0 flex-1 basis-56 wrap-break-word">
        {children}
        {about && <p className="mt-1 text-ink-soft">{about}</p>}
      </div>
      {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
    </div>
  );
}

export function Page({ title, children, ...heading }: Props): ReactElement {
  return (
    <div className="mx-auto flex max-w-7xl flex-col gap-5">
      <title>{`${title} · Staff console`}</title>
      <Heading {...heading}>
        <h1 className="text-2xl font-bold tracking-tight">{title}</h1>
      </Heading>
      {children}
    </div>
  );
}

/** A white card with a heading. */
export function Panel({ title, children, ...heading }: Props): ReactElement {
  return (
    <section aria-label={title} className="surface flex flex-col gap-4 p-6">
      <Heading {...heading}>
        <h2 className="text-base font-semibold">{title}</h2>
      </Heading>
      {children}
    </section>
  );
}

/** A headed part of a drawer or a panel. */
export function Section({ title, children, ...heading }: Props): ReactElement {
  return (
    <section className="flex flex-col gap-3 border-t border-line pt-5 first:border-0 first:pt-0">
      <Heading {...heading}>
        <h3 className="font-semibold">{title}</h3>
      </Heading>
      {children}
    </section>
  );
}

/** Labels beside their values. Empty values are left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactElement {
  const known = Object.entries(facts).filter(([, value]) => value || value === 0);
  return (
    <dl className="flex flex-col gap-2">
      {known.map(([label, value]) => (
        <div key={label} className="flex gap-4">
          <dt className="w-32 shrink-0 text-ink-soft">{label}</dt>
          <dd className="min-w-0 wrap-break-word">{value}</dd>
        </div>
      ))}
    </dl>
  );
}

/** Links to the parts of a page, each with an address of its own. */
export function Tabs({ label, tabs }: { label: string; tabs: { to: string; label: string }[] }): ReactElement {
  return (
    <nav aria-label={label} className="flex flex-wrap gap-x-6 border-b border-line-strong">
      {tabs.map((tab) => (
        <NavLink
          key={tab.to}
          to={tab.to}
          end
          className="-mb-px border-b-2 border-transparent py-2.5 font-medium text-ink-soft hover:text-ink aria-[current]:border-accent aria-[current]:text-accent"
        >
          {tab.label}
        </NavLink>
      ))}
    </nav>
  );
}
