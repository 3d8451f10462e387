import { LoadingIndicator } from '@Components/QueryView';
import { useServices } from '@Contexts/RuntimeContext';
import { createStyles } from '@Hooks/useTheme';
import type { ReportLayout } from '@Reports/layOutReport';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

/** All pages. They are drawn in a deferred render, so that the controls respond first. */
export function PagesPreview({ layout }: { layout: ReportLayout }): ReactElement {
  const { ReportPreview } = useServices();
  const styles = useStyles();
  const deferredLayout = useDeferredValue<ReportLayout | null>(layout, null);
  const html = useMemo(() => deferredLayout?.renderDocument().html, [deferredLayout]);
  return (
    <View style={styles.container}>
      {html ? <ReportPreview html={html} /> : <LoadingIndicator />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.surface },
}));
