import type { ReactElement } from 'react';
import { Page } from '../../components/kit/Page';

export default function ImportsPage(): ReactElement {
  return <Page title="Imports" />;
}
