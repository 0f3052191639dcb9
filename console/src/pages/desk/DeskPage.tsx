import type { ReactElement } from 'react';
import { Page } from '../../components/kit/Page';

export default function DeskPage(): ReactElement {
  return <Page title="Desk" />;
}
