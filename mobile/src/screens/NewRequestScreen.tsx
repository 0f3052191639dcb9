import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function NewRequestScreen(): ReactElement {
  return <Screen title="NewRequest">{null}</Screen>;
}
