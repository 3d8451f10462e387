import { AppText } from '@Components/AppText';
import { EmptyState } from '@Components/EmptyState';
import type { ImportError } from '@Import/ImportError';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

/** Names the cause and the cell. `children` are the buttons that can resolve it. */
export function ImportFailure({
  error,
  children,
}: PropsWithChildren<{ error: ImportError }>): ReactElement {
  const { t } = useTranslation();
  const { lineNumber, rowNumber, column, value } = error.details;
  const location = [
    lineNumber !== undefined && t('fileImport.line', { lineNumber }),
    rowNumber !== undefined && t('fileImport.row', { rowNumber }),
    column && t('fileImport.column', { column }),
  ].filter(Boolean);
  return (
    <ScrollView role="alert" contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        title={t('fileImport.failed')}
        message={t(`fileImport.errors.${error.code}`)}
      >
        {location.length > 0 && (
          <View style={styles.cell}>
            <AppText variant="caption" tone="secondaryText" numberOfLines={3}>
              {location.join(' · ')}
            </AppText>
            {value ? <AppText variant="heading">{value}</AppText> : null}
          </View>
        )}
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  cell: { alignItems: 'center', gap: 2, marginBottom: 8 },
});
