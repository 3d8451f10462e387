import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { RADIUS, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import type { ReportPreviewProps } from '@Services/ExportServices';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const ZOOM_PERCENTS = [100, 150, 200, 300, 400];

/** The pages fill the frame's width, so widening the frame zooms them. */
export function DesktopReportPreview({ html, isThumbnail }: ReportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [zoomIndex, setZoomIndex] = useState(0);
  const zoom = `${ZOOM_PERCENTS[zoomIndex]}%`;

  return (
    <View style={styles.container}>
      <div style={{ position: 'absolute', inset: 0, overflow: 'auto hidden' }}>
        <iframe
          // Navigating an existing frame can add an entry to the browser's history.
          key={html}
          title={t('report.preview.title')}
          sandbox="allow-same-origin"
          srcDoc={html}
          inert={isThumbnail}
          style={{ display: 'block', width: zoom, height: '100%', border: 0, colorScheme: 'light' }}
        />
      </div>
      {!isThumbnail && (
        <View style={styles.zoomBar}>
          <IconButton
            icon={ZoomOut}
            label={t('report.preview.zoomOut')}
            disabled={zoomIndex === 0}
            onPress={() => setZoomIndex(zoomIndex - 1)}
          />
          <AppText variant="caption">{zoom}</AppText>
          <IconButton
            icon={ZoomIn}
            label={t('report.preview.zoomIn')}
            disabled={zoomIndex === ZOOM_PERCENTS.length - 1}
            onPress={() => setZoomIndex(zoomIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  zoomBar: {
    position: 'absolute',
    bottom: SPACING.page * 1.5,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
}));
