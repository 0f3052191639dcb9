import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function PlayerScreen(): ReactElement {
  return <Screen title="Player">{null}</Screen>;
}
