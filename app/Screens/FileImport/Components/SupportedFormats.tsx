import { AppText } from '@Components/AppText';
import { EmptyState } from '@Components/EmptyState';
import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

const FORMATS = [
  { key: 'spreadsheet', icon: FileSpreadsheet },
  { key: 'msProject', icon: ChartGantt },
  { key: 'clipboard', icon: ClipboardPaste },
] as const;

export function SupportedFormats(): ReactElement {
  const { t } = useTranslation();
  const { subscribeToTransfer } = useServices();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={FileInput}
        title={t('fileImport.intro.title')}
        message={t('fileImport.intro.message')}
        style={styles.introduction}
      />
      <RowGroup>
        {FORMATS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`fileImport.formats.${key}.title`)}
            subtitle={t(`fileImport.formats.${key}.hint`)}
          />
        ))}
      </RowGroup>
      {subscribeToTransfer && (
        <AppText variant="caption" tone="secondaryText">
          {t('desktop.transferHint')}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.page, paddingHorizontal: SPACING.page, paddingVertical: 4 },
  introduction: { padding: 0 },
});
