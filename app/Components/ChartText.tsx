import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** Rows and header tiers have fixed heights, which hold text up to this scale. */
export const MAX_CHART_FONT_SCALE = 1.25;

/** For text that always fits. It then needs no clip and no paint layer of its own. */
export const UNCLIPPED_TEXT = { position: 'static', overflow: 'visible' } as const;

/** One line of text in a part of the chart that has a fixed height. */
export function ChartText(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_CHART_FONT_SCALE} {...props} />;
}
