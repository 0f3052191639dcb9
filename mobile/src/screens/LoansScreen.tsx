import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function LoansScreen(): ReactElement {
  return <Screen title="Loans">{null}</Screen>;
}
