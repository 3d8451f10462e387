import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useChart } from '../../ChartContext';
import { HEADER_HEIGHT } from '../../model/metrics';
import { TimeLayer } from '../ScrollLayer';

/** Scrolls its children with the days, above the timeline. */
export function HeaderLayer({ children, ...viewProps }: ViewProps): ReactElement {
  const { paneWidth } = useChart().bounds;
  return (
    <View {...viewProps} style={[styles.header, { left: paneWidth }]}>
      <TimeLayer>{children}</TimeLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, right: 0, height: HEADER_HEIGHT, overflow: 'hidden' },
});
