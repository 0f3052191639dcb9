import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function MapScreen(): ReactElement {
  return <Screen title="Map">{null}</Screen>;
}
