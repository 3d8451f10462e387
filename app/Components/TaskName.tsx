import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';

interface TaskNameProps {
  name: string;
  parentName: string | null;
  numberOfLines: number;
}

/** A task outside its outline. The summary's name tells apart the "Formwork" of each floor. */
export function TaskName({ name, parentName, numberOfLines }: TaskNameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText numberOfLines={numberOfLines}>
      {name || t('common.untitledTask')}
      {parentName ? <AppText tone="secondaryText">{` · ${parentName}`}</AppText> : null}
    </AppText>
  );
}
