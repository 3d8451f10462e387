import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { DiscardDraftRow } from '@Components/Draft/DiscardDraftRow';
import { DraftBanner } from '@Components/Draft/DraftBanner';
import { FormScrollView } from '@Components/FormScrollView';
import { FormTextField } from '@Components/FormTextField';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { Screen } from '@Components/Screen';
import { MAX_NAME_LENGTH } from '@Constants/fields';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecipientSuggestions } from './Components/RecipientSuggestions';
import { useInstructionForm } from './hooks/useInstructionForm';

const NAME_RULES = { isRequired: true, maxLength: MAX_NAME_LENGTH };
const SUBJECT_RULES = { isRequired: true, maxLength: 200 };

export function NewInstructionScreen(): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const form = useInstructionForm(project.id);
  const { control, draft, recipient } = form;
  return (
    <Screen
      card="form"
      title={t('instructions.new')}
      subtitle={project.name}
      footer={
        access.canEdit && (
          <Button
            label={t('instructions.form.submit')}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        )
      }
    >
      <FormScrollView>
        <ReadOnlyBanner access={access} />
        {draft.isRestored && <DraftBanner />}
        {form.isSenderNameMissing && (
          <FormTextField
            control={control}
            name="fromName"
            label={t('instructions.form.fromName')}
            rules={NAME_RULES}
            autoCapitalize="words"
            autoComplete="name"
            {...form.getNextKeyProps('toName')}
          />
        )}
        <View style={styles.recipient}>
          <FormTextField
            control={control}
            name="toName"
            label={t('instructions.form.toName')}
            placeholder={t('instructions.form.toPlaceholder')}
            rules={NAME_RULES}
            autoCorrect={false}
            {...form.getNextKeyProps('subject')}
          />
          <RecipientSuggestions
            recipients={form.recipients}
            value={recipient}
            onSelect={form.selectRecipient}
          />
          {recipient.name !== '' && (
            <AppText variant="caption" tone="secondaryText">
              {t(`instructions.form.${recipient.userId ? 'memberHint' : 'freeTextHint'}`)}
            </AppText>
          )}
        </View>
        <FormTextField
          control={control}
          name="subject"
          label={t('instructions.form.subject')}
          placeholder={t('instructions.form.subjectPlaceholder')}
          rules={SUBJECT_RULES}
          {...form.getNextKeyProps('body')}
        />
        <FormTextField
          multiline
          control={control}
          name="body"
          label={t('instructions.form.body')}
          placeholder={t('instructions.form.bodyPlaceholder')}
        />
        <AppText variant="caption" tone="secondaryText">
          {t('instructions.form.notice')}
        </AppText>
        {draft.isRestored && <DiscardDraftRow onDiscard={draft.discardDraft} />}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ recipient: { gap: 4 } });
