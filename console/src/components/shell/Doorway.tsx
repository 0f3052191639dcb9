import { Library } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useRegion } from '../../hooks/useRegion';

/** The frame of the pages outside the console: the region's name over one narrow column. */
export function Doorway({
  title,
  wide,
  children,
}: {
  title: string;
  wide?: boolean;
  children: ReactNode;
}): ReactElement {
  const name = useRegion()?.name;
  return (
    <main className="min-h-dvh bg-parchment px-4 py-[10vh]">
      <title>{title}</title>
      <div className={`mx-auto flex flex-col gap-5 ${wide ? 'max-w-2xl' : 'max-w-sm'}`}>
        <header className="flex flex-col items-center gap-1 text-center">
          <span className="mb-3 grid size-16 place-items-center rounded-2xl bg-accent text-white shadow-md">
            <Library aria-hidden size={32} />
          </span>
          <p className="min-h-4 text-xs font-bold tracking-widest text-accent uppercase">{name}</p>
          <h1 className="text-2xl font-bold tracking-tight">{title}</h1>
        </header>
        {children}
      </div>
    </main>
  );
}
