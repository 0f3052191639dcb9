import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function CategoriesScreen(): ReactElement {
  return <Screen title="Categories">{null}</Screen>;
}
