import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Dialog } from '@Components/Dialog';
import { FieldError } from '@Components/Field';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

interface SalesDialogProps {
  salesEmail: string;
  accountEmail: string;
  onClose: () => void;
}

export function SalesDialog({ salesEmail, accountEmail, onClose }: SalesDialogProps): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();

  function composeMail(): void {
    const subject = encodeURIComponent(t('plan.sales.subject', { email: accountEmail }));
    Linking.openURL(`mailto:${salesEmail}?subject=${subject}`).catch(() =>
      setError(t('plan.sales.noMailApp')),
    );
  }

  return (
    <Dialog
      title={t('plan.sales.title')}
      message={t('plan.sales.message', { email: accountEmail })}
      confirmLabel={t('plan.sales.compose')}
      cancelLabel={t('common.close')}
      onConfirm={composeMail}
      onCancel={onClose}
    >
      <Card>
        <AppText selectable variant="heading" tone="primaryText">
          {salesEmail}
        </AppText>
      </Card>
      <FieldError message={error} />
    </Dialog>
  );
}
