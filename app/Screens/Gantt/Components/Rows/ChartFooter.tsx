import { SPACING } from '@Constants/theme';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useChart } from '../../ChartContext';
import { FOOTER_HEIGHT } from '../../model/metrics';
import { Legend } from '../Legend';

export const ChartFooter = memo(function ChartFooter(): ReactElement {
  const { model, bounds } = useChart();
  const { right } = useSafeAreaInsets();
  const top = bounds.contentHeight - FOOTER_HEIGHT;
  return (
    <View style={[styles.footer, { top, left: bounds.paneWidth, right }]}>
      <Legend model={model} />
    </View>
  );
});

const styles = StyleSheet.create({ footer: { position: 'absolute', padding: SPACING.gap } });
