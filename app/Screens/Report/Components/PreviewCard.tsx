import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { createStyles, useTheme } from '@Hooks/useTheme';
import type { ReportLayout } from '@Reports/layOutReport';
import { PREVIEW_PADDING } from '@Reports/print/html';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface PreviewCardProps {
  layout: ReportLayout;
  summary: string;
  onPress: () => void;
}

/** The first page, as a button that shows all pages. */
export function PreviewCard({ layout, summary, onPress }: PreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { ReportPreview } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const html = useMemo(() => layout.renderDocument(1).html, [layout]);

  return (
    <Touchable
      aria-label={`${t('report.preview.enlarge')}: ${summary}`}
      onPress={onPress}
      style={styles.card}
    >
      <View aria-hidden style={styles.thumbnail}>
        <View style={styles.pageSpacer} />
        <View style={StyleSheet.absoluteFill}>
          <ReportPreview isThumbnail html={html} />
        </View>
      </View>
      <View style={styles.caption}>
        <AppText variant="caption" tone="secondaryText" style={styles.summary}>
          {summary}
        </AppText>
        <Maximize2 size={14} color={colors.primaryText} />
        <AppText variant="caption" weight="semibold" tone="primaryText">
          {t('report.preview.enlarge')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.surface },
  thumbnail: { pointerEvents: 'none' },
  pageSpacer: { margin: PREVIEW_PADDING, aspectRatio: Math.SQRT2 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: PREVIEW_PADDING,
    paddingBottom: PREVIEW_PADDING,
  },
  summary: { flex: 1 },
}));
