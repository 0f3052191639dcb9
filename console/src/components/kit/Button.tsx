import { Download, LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

const SHAPE =
  'inline-flex min-h-10 shrink-0 items-center justify-center gap-2 rounded-lg font-medium whitespace-nowrap transition-colors disabled:opacity-50';
const LOOKS = {
  filled: 'bg-accent px-4 text-white hover:bg-accent-deep',
  outlined: 'border border-line-strong bg-white px-4 hover:bg-canvas',
  quiet: 'px-2.5 text-accent hover:bg-tint',
  danger: 'border border-bad/40 bg-white px-4 text-bad hover:bg-bad-fill',
};

interface Looks {
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
}

interface ButtonProps extends ComponentProps<'button'>, Looks {
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export function Button({
  look = 'outlined',
  icon,
  busy,
  className = '',
  children,
  onClick,
  ...rest
}: ButtonProps): ReactElement {
  const Icon = busy ? LoaderCircle : icon;
  return (
    <button
      type="button"
      aria-busy={busy}
      onClick={busy ? (event) => event.preventDefault() : onClick}
      className={`${SHAPE} ${LOOKS[look]} ${className}`}
      {...rest}
    >
      {Icon && <Icon aria-hidden size={16} className={busy ? 'animate-spin' : ''} />}
      {children}
    </button>
  );
}

export function IconButton({
  icon: Icon,
  label,
  ...rest
}: ComponentProps<'button'> & { icon: LucideIcon; label: string }): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={`${SHAPE} w-10 enabled:hover:bg-ink/10`}
      {...rest}
    >
      <Icon aria-hidden size={18} />
    </button>
  );
}

export function LinkButton({
  look = 'outlined',
  icon: Icon,
  to,
  children,
}: Looks & { to: string; children: ReactNode }): ReactElement {
  return (
    <Link to={to} className={`${SHAPE} ${LOOKS[look]}`}>
      {Icon && <Icon aria-hidden size={16} />}
      {children}
    </Link>
  );
}

/** A link to a file on the server, which the browser saves as it arrives. */
export function DownloadButton({ href, children }: { href: string; children: ReactNode }): ReactElement {
  return (
    <a href={href} download className={`${SHAPE} ${LOOKS.outlined}`}>
      <Download aria-hidden size={16} />
      {children}
    </a>
  );
}
