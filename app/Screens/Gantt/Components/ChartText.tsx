import { AppText, type AppTextProps } from '@Components/AppText';
import type { ReactElement } from 'react';

import { MAX_CHART_FONT_SCALE } from '../model/metrics';

/** One line of text in a part of the chart that has a fixed height. */
export function ChartText(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_CHART_FONT_SCALE} {...props} />;
}
