import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function LibraryScreen(): ReactElement {
  return <Screen title="Library">{null}</Screen>;
}
