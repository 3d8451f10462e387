import { Button } from '@Components/Button';
import { ButtonGroup } from '@Components/ButtonGroup';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SourceActions } from '../hooks/useImportSource';

export function SourceButtons({ actions }: { actions: SourceActions }): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonGroup isMainActionFirst>
      <Button icon={FolderOpen} label={t('fileImport.chooseFile')} onPress={actions.chooseFile} />
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t('fileImport.pasteCells')}
        onPress={actions.pasteCells}
      />
    </ButtonGroup>
  );
}
