import { KeyRound, LogOut, type LucideIcon } from 'lucide-react';
import { Suspense, useEffect, useRef, useState, type ReactElement } from 'react';
import { NavLink, Outlet, useLocation } from 'react-router';
import { putJson } from '../../api/http';
import { signOut } from '../../api/session';
import { useAction } from '../../hooks/useAction';
import { useRegion } from '../../hooks/useRegion';
import { ROLE_NAMES, useIsAdmin, useStaff } from '../../hooks/useStaff';
import { Dialog } from '../kit/Overlays';
import { Loading } from '../kit/States';
import { Toasts } from '../kit/Toasts';
import { PasswordChangeForm } from '../accounts/PasswordChangeForm';

export interface Destination {
  path: string;
  label: string;
  icon: LucideIcon;
  adminOnly?: boolean;
}

const ITEM =
  'flex min-h-10 items-center gap-3 rounded-lg px-3 text-left font-medium text-white/75 outline-white transition-colors hover:bg-white/10 hover:text-white aria-[current]:bg-accent aria-[current]:text-white';
const GROUP = 'flex flex-wrap gap-0.5 md:flex-col md:flex-nowrap';

function Links({ label, destinations }: { label: string; destinations: Destination[] }): ReactElement {
  return (
    <nav aria-label={label} className={`${GROUP} border-t border-white/10 pt-3`}>
      {destinations.map(({ path, label, icon: Icon }) => (
        <NavLink key={path} to={`/${path}`} className={ITEM}>
          <Icon aria-hidden size={17} />
          {label}
        </NavLink>
      ))}
    </nav>
  );
}

function OwnAccount(): ReactElement {
  const { username, role } = useStaff();
  const [changing, setChanging] = useState(false);
  const leave = useAction(signOut);
  return (
    <div className={`${GROUP} mt-auto border-t border-white/10 pt-3`}>
      <p className="w-full px-3 pb-2">
        <span className="block truncate font-semibold">{username}</span>
        <span className="text-xs text-white/65">{ROLE_NAMES[role]}</span>
      </p>
      <button type="button" className={ITEM} onClick={() => setChanging(true)}>
        <KeyRound aria-hidden size={17} /> Change password
      </button>
      <button type="button" className={ITEM} onClick={() => leave.mutate()}>
        <LogOut aria-hidden size={17} /> Sign out
      </button>
      {changing && (
        <Dialog title="Change your password" onClose={() => setChanging(false)}>
          <PasswordChangeForm
            onSubmit={(change) => putJson('/staff/me/password', change).then(() => setChanging(false))}
          />
        </Dialog>
      )}
    </div>
  );
}

export function Shell({ destinations }: { destinations: Destination[] }): ReactElement {
  const region = useRegion();
  const main = useRef<HTMLElement>(null);
  const section = useLocation().pathname.split('/')[1];
  useEffect(() => {
    // A new page is read from its top, unless it has put the focus in a field of its own.
    if (!main.current?.contains(document.activeElement)) main.current?.focus({ preventScroll: true });
    window.scrollTo(0, 0);
  }, [section]);

  return (
    <div className="min-h-dvh md:flex">
      <header className="flex shrink-0 flex-col gap-3 overflow-y-auto bg-sidebar p-3 text-white md:sticky md:top-0 md:h-dvh md:w-56">
        <button type="button" className={`${ITEM} not-focus:sr-only`} onClick={() => main.current?.focus()}>
          Skip to the page
        </button>
        <p className="px-3 pt-3 pb-1">
          <span className="block text-xs tracking-wider text-white/65 uppercase">
            Staff console{region?.demo && ' · demo'}
          </span>
          <span className="block min-h-6 text-base font-semibold wrap-break-word">{region?.name}</span>
        </p>
        <Links label="Daily work" destinations={destinations.filter(({ adminOnly }) => !adminOnly)} />
        {useIsAdmin() && (
          <Links label="Administration" destinations={destinations.filter(({ adminOnly }) => adminOnly)} />
        )}
        <OwnAccount />
      </header>
      <main ref={main} tabIndex={-1} className="min-w-0 flex-1 p-4 md:p-8">
        <Suspense key={section} fallback={<Loading />}>
          <Outlet />
        </Suspense>
      </main>
      <Toasts />
    </div>
  );
}
