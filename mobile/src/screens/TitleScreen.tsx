import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function TitleScreen(): ReactElement {
  return <Screen title="Title">{null}</Screen>;
}
