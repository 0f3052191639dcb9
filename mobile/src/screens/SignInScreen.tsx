import type { ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';

export default function SignInScreen(): ReactElement {
  return <Screen title="SignIn">{null}</Screen>;
}
