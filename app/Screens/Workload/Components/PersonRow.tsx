import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { SIZE } from '@Constants/theme';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { isOverload, type WorkloadRow } from '@Scheduling/workload';
import type { IsoDate } from '@Types/dates';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayColumn } from '../hooks/useDayColumns';
import { useHoursFormatter } from '../hooks/useHoursFormatter';

export const CELL_MARGIN = 2;

interface PersonRowProps {
  row: WorkloadRow;
  /** One for each entry of `row.hours`. */
  columns: readonly DayColumn[];
  /** Null puts the name above the cells. */
  nameWidth: number | null;
  onCellPress: (date: IsoDate) => void;
}

export function PersonRow({ row, columns, nameWidth, onCellPress }: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  const formatHours = useHoursFormatter();
  const { colors } = useTheme();
  const styles = useStyles();

  function renderCell(hours: number, index: number): ReactElement {
    const { date, label: dateLabel, marginLeft } = columns[index];
    const columnStyle = [styles.column, { marginLeft }];
    if (hours === 0) {
      return (
        <View key={index} style={columnStyle}>
          <View style={styles.cell} />
        </View>
      );
    }
    const isOverloaded = isOverload(hours);
    const color = isOverloaded ? colors.background : colors.text;
    const hoursLabel = t('workload.hours', { hours: formatHours(hours) });
    const label = `${row.person.name}, ${dateLabel}, ${hoursLabel}`;
    return (
      <Touchable
        key={index}
        aria-label={isOverloaded ? `${label}, ${t('workload.overloaded')}` : label}
        onPress={() => onCellPress(date)}
        style={columnStyle}
      >
        <View style={[styles.cell, isOverloaded ? styles.overloadedCell : styles.bookedCell]}>
          <AppText
            variant={Number.isInteger(hours) ? 'body' : 'caption'}
            weight="semibold"
            color={color}
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatHours(hours)}
          </AppText>
          {isOverloaded && <TriangleAlert size={12} strokeWidth={2.5} color={color} />}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={[styles.row, nameWidth !== null && styles.inlineRow]}>
      <View
        style={nameWidth === null ? styles.nameLine : [styles.nameColumn, { width: nameWidth }]}
      >
        <AppText variant="caption" weight="semibold" numberOfLines={2} style={styles.name}>
          {row.person.name}
        </AppText>
        <AppText variant="caption" tone="secondaryText">
          {t('workload.hours', { hours: formatHours(row.totalHours) })}
        </AppText>
      </View>
      <View style={styles.cells}>{row.hours.map(renderCell)}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  row: { paddingTop: 6 },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  nameColumn: { paddingRight: 6 },
  nameLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    padding: 2,
  },
  name: { flexShrink: 1 },
  cells: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  column: { flex: 1, paddingHorizontal: CELL_MARGIN },
  cell: {
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: getTint(colors.secondaryText, 0.06),
  },
  bookedCell: { backgroundColor: getTint(colors.primaryText, 0.18) },
  overloadedCell: { backgroundColor: colors.warning },
}));
