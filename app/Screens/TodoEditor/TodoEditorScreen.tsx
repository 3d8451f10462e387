import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function TodoEditorScreen(): ReactElement {
  return <Screen title="TodoEditor" />;
}
