import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function ProjectTodosScreen(): ReactElement {
  return <Screen title="ProjectTodos" />;
}
