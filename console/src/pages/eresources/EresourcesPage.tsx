import type { ReactElement } from 'react';
import { Page } from '../../components/kit/Page';

export default function EresourcesPage(): ReactElement {
  return <Page title="Eresources" />;
}
