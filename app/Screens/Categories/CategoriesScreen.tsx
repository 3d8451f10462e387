import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function CategoriesScreen(): ReactElement {
  return <Screen title="Categories" />;
}
