import type { ReactElement } from 'react';
import { Page } from '../../components/kit/Page';

export default function LibrariesPage(): ReactElement {
  return <Page title="Libraries" />;
}
