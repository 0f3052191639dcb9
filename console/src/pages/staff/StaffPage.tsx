import type { ReactElement } from 'react';
import { Page } from '../../components/kit/Page';

export default function StaffPage(): ReactElement {
  return <Page title="Staff" />;
}
