import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function ReaderScreen(): ReactElement {
  return <Screen title="Reader">{null}</Screen>;
}
