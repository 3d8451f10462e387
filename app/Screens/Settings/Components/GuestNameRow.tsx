import { Dialog } from '@Components/Dialog';
import { FormTextField } from '@Components/FormTextField';
import { ListRow } from '@Components/ListRow';
import { MAX_NAME_LENGTH } from '@Constants/fields';
import { usePreference } from '@Stores/hooks/usePreference';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

const NAME_RULES = { maxLength: MAX_NAME_LENGTH };

export function GuestNameRow(): ReactElement {
  const { t } = useTranslation();
  const [guestName] = usePreference('guestName');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={UserRound}
        title={t('settings.name.title')}
        subtitle={guestName || t('settings.name.empty')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <GuestNameDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

function GuestNameDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [guestName, setGuestName] = usePreference('guestName');
  const { control, handleSubmit } = useForm({ defaultValues: { name: guestName } });
  const saveName = handleSubmit(({ name }) => {
    setGuestName(name.trim());
    onClose();
  });
  return (
    <Dialog
      title={t('settings.name.title')}
      message={t('settings.name.hint')}
      confirmLabel={t('common.save')}
      onConfirm={saveName}
      onCancel={onClose}
    >
      <FormTextField
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        control={control}
        name="name"
        label={t('settings.name.label')}
        rules={NAME_RULES}
        onSubmitEditing={() => saveName()}
      />
    </Dialog>
  );
}
