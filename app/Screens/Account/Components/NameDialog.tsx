import { Dialog } from '@Components/Dialog';
import { FormTextField } from '@Components/FormTextField';
import { useNameForm } from '@Hooks/useNameForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface NameDialogProps {
  displayName: string;
  onClose: () => void;
}

export function NameDialog({ displayName, onClose }: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { fieldProps, isBusy, saveName } = useNameForm(displayName, onClose);
  return (
    <Dialog
      title={t('account.changeName')}
      message={t('account.nameHint')}
      confirmLabel={t('common.save')}
      isBusy={isBusy}
      onConfirm={saveName}
      onCancel={onClose}
    >
      <FormTextField {...fieldProps} />
    </Dialog>
  );
}
