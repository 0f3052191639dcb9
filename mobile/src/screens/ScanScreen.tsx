import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function ScanScreen(): ReactElement {
  return <Screen title="Scan">{null}</Screen>;
}
