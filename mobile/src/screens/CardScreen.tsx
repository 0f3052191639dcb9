import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function CardScreen(): ReactElement {
  return <Screen title="Card">{null}</Screen>;
}
