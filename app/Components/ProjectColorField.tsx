import type { ReactElement } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';

import { ColorField } from './ColorField';

export function ProjectColorField<Values extends FieldValues>(
  props: UseControllerProps<Values>,
): ReactElement {
  const { field } = useController(props);
  return <ColorField value={field.value} onChange={field.onChange} />;
}
