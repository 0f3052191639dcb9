import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function LibrariesScreen(): ReactElement {
  return <Screen title="Libraries">{null}</Screen>;
}
