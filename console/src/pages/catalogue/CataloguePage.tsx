import type { ReactElement } from 'react';
import { Page } from '../../components/kit/Page';

export default function CataloguePage(): ReactElement {
  return <Page title="Catalogue" />;
}
