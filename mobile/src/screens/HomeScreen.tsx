import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function HomeScreen(): ReactElement {
  return <Screen title="Home">{null}</Screen>;
}
