import type { ReactElement } from 'react';
import { Page } from '../../components/kit/Page';

export default function DashboardPage(): ReactElement {
  return <Page title="Dashboard" />;
}
