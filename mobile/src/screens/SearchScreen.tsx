import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function SearchScreen(): ReactElement {
  return <Screen title="Search">{null}</Screen>;
}
