import type { ReactElement } from 'react';
import { Page } from '../../components/kit/Page';

export default function RequestsPage(): ReactElement {
  return <Page title="Requests" />;
}
