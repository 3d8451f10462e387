import { AppText } from '@Components/AppText';
import { SPACING } from '@Constants/theme';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import type { WorkloadRow } from '@Scheduling/workload';
import { FlashList } from '@shopify/flash-list';
import type { IsoDate } from '@Types/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useDayColumns } from '../hooks/useDayColumns';
import { CELL_MARGIN, PersonRow } from './PersonRow';

const SWIPE_DISTANCE = 30;
const SCROLL_DISTANCE = 12;

interface WorkloadGridProps {
  dates: readonly IsoDate[];
  rows: readonly WorkloadRow[];
  nameWidth: number | null;
  /** `direction` is -1 for the previous period and 1 for the next. */
  onSwipe: (direction: number) => void;
  onCellPress: (personKey: string, date: IsoDate) => void;
}

/** People scroll under the day header; a horizontal swipe replaces the days beside the names. */
export function WorkloadGrid(props: WorkloadGridProps): ReactElement {
  const { dates, rows, nameWidth, onSwipe, onCellPress } = props;
  const { t } = useTranslation();
  const today = useToday();
  const { colors } = useTheme();
  const styles = useStyles();
  const columns = useDayColumns(dates);
  const swipe = Gesture.Pan()
    .withTestId('workload-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) onSwipe(-Math.sign(translationX));
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.grid}>
        <View style={[styles.header, { paddingLeft: nameWidth ?? 0 }]}>
          {columns.map(({ date, caption, marginLeft }) => {
            const color = date === today ? colors.onPrimary : undefined;
            return (
              <View
                key={date}
                style={[
                  styles.day,
                  { marginLeft: marginLeft + CELL_MARGIN },
                  date === today && styles.today,
                ]}
              >
                <AppText
                  variant="small"
                  tone="secondaryText"
                  color={color}
                  maxFontSizeMultiplier={1.3}
                >
                  {caption}
                </AppText>
                <AppText variant="heading" color={color} maxFontSizeMultiplier={1.3}>
                  {Number(date.slice(8))}
                </AppText>
              </View>
            );
          })}
        </View>
        <FlashList
          data={rows}
          keyExtractor={(row) => row.person.key}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <AppText tone="secondaryText" style={styles.empty}>
              {t('workload.noOverloads')}
            </AppText>
          }
          renderItem={({ item: row }) => (
            <PersonRow
              row={row}
              columns={columns}
              nameWidth={nameWidth}
              onCellPress={(date) => onCellPress(row.person.key, date)}
            />
          )}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flex: 1 },
  header: {
    flexDirection: 'row',
    marginHorizontal: SPACING.page,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    marginRight: CELL_MARGIN,
    paddingVertical: 4,
    borderRadius: 12,
  },
  today: { backgroundColor: colors.primary },
  list: { paddingHorizontal: SPACING.page },
  empty: { padding: 32, textAlign: 'center' },
}));
