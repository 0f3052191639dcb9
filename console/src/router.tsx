import {
  BookOpen,
  FileUp,
  Globe,
  History,
  Landmark,
  LayoutDashboard,
  MessageSquarePlus,
  ScanBarcode,
  ShieldCheck,
  TabletSmartphone,
  Users,
} from 'lucide-react';
import { lazy, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { createBrowserRouter } from 'react-router';
import { LinkButton } from './components/kit/Button';
import { Page } from './components/kit/Page';
import { Empty, Failure } from './components/kit/States';
import { Shell, type Destination } from './components/shell/Shell';
import { useIsAdmin } from './hooks/useStaff';

/** Each page is a file of its own, fetched when first opened, and routes the addresses below its path itself. */
const PAGES: (Destination & { load: () => Promise<{ default: ComponentType }> })[] = [
  { path: '', label: 'Dashboard', icon: LayoutDashboard, load: () => import('./pages/dashboard/DashboardPage') },
  { path: 'desk', label: 'Desk', icon: ScanBarcode, load: () => import('./pages/desk/DeskPage') },
  {
    path: 'requests',
    label: 'Purchase requests',
    icon: MessageSquarePlus,
    load: () => import('./pages/requests/RequestsPage'),
  },
  { path: 'members', label: 'Members', icon: Users, load: () => import('./pages/members/MembersPage') },
  { path: 'catalogue', label: 'Catalogue', icon: BookOpen, load: () => import('./pages/catalogue/CataloguePage') },
  {
    path: 'eresources',
    label: 'E-resources',
    icon: TabletSmartphone,
    load: () => import('./pages/eresources/EresourcesPage'),
  },
  { path: 'libraries', label: 'Libraries', icon: Landmark, load: () => import('./pages/libraries/LibrariesPage') },
  {
    path: 'imports',
    label: 'Imports',
    icon: FileUp,
    adminOnly: true,
    load: () => import('./pages/imports/ImportsPage'),
  },
  { path: 'region', label: 'Region', icon: Globe, adminOnly: true, load: () => import('./pages/region/RegionPage') },
  {
    path: 'staff',
    label: 'Staff accounts',
    icon: ShieldCheck,
    adminOnly: true,
    load: () => import('./pages/staff/StaffPage'),
  },
  { path: 'audit', label: 'Audit log', icon: History, adminOnly: true, load: () => import('./pages/audit/AuditPage') },
];

function DeadEnd({ title }: { title: string }): ReactElement {
  return (
    <Page title={title}>
      <Empty>
        <LinkButton to="/">Go to the dashboard</LinkButton>
      </Empty>
    </Page>
  );
}

function AdminOnly({ children }: { children: ReactNode }): ReactNode {
  return useIsAdmin() ? children : <DeadEnd title="Only an administrator can open this page" />;
}

const broken = <Failure message="This page could not be shown." onRetry={() => window.location.reload()} />;

const routes = PAGES.map(({ path, adminOnly, load }) => {
  const Content = lazy(load);
  const element = <Content />;
  return {
    path: path && `${path}/*`,
    errorElement: broken,
    element: adminOnly ? <AdminOnly>{element}</AdminOnly> : element,
  };
});

export const router = createBrowserRouter(
  [
    {
      path: '/',
      element: <Shell destinations={PAGES} />,
      errorElement: broken,
      children: [...routes, { path: '*', element: <DeadEnd title="There is no such page" /> }],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
