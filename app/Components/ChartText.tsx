import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** Rows and header tiers have fixed heights, which hold text up to this scale. */
export const MAX_CHART_FONT_SCALE = 1.25;

/** One line of text in a part of the chart that has a fixed height. */
export function ChartText(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_CHART_FONT_SCALE} {...props} />;
}
