import { ChartText } from '@Components/ChartText';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles } from '@Hooks/useTheme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChart } from '../../ChartContext';
import { useLeadingMonth } from '../../hooks/useLeadingMonth';
import { HEADER_HEIGHT } from '../../model/metrics';
import { CELL_PADDING, getNameIndent, isNumericField } from '../../table/columns';

/** The column titles and lines, below the month at the timeline's left edge. */
export const TableHeader = memo(function TableHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const styles = useStyles();
  const { bounds, columns } = useChart();
  const month = useLeadingMonth();
  return (
    <View style={[styles.table, { width: bounds.paneWidth }]}>
      <ChartText variant="caption" weight="semibold" tone="primaryText" style={styles.month}>
        {formatDate(month, 'monthYear')}
      </ChartText>
      {columns.map(({ field, left, width }) => (
        <View key={field} style={[styles.column, { left, width }]}>
          <ChartText
            variant="caption"
            tone="secondaryText"
            style={
              isNumericField(field)
                ? styles.number
                : { paddingLeft: field === 'name' ? getNameIndent(0) : CELL_PADDING }
            }
          >
            {t(`taskTable.columns.${field}`)}
          </ChartText>
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors, getTint }) => ({
  table: { flex: 1, pointerEvents: 'none' },
  month: { paddingTop: 4, paddingRight: CELL_PADDING, textAlign: 'right' },
  column: {
    position: 'absolute',
    top: HEADER_HEIGHT / 2,
    bottom: 0,
    borderRightWidth: 1,
    borderColor: getTint(colors.line, 0.6),
  },
  number: { paddingRight: CELL_PADDING - 1, textAlign: 'right' },
}));
