import type { ReactElement } from 'react';
import { Page } from '../../components/kit/Page';

export default function RegionPage(): ReactElement {
  return <Page title="Region" />;
}
