import type { ReactElement } from 'react';
import { Page } from '../../components/kit/Page';

export default function MembersPage(): ReactElement {
  return <Page title="Members" />;
}
