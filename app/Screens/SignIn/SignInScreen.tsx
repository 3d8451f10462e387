import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function SignInScreen(): ReactElement {
  return <Screen title="SignIn" />;
}
