import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function ShelfScreen(): ReactElement {
  return <Screen title="Shelf">{null}</Screen>;
}
