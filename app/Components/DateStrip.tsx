import { MAX_DATE, MIN_DATE } from '@Constants/limits';
import { RADIUS, SIZE, SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import type { IsoDate } from '@Types/dates';
import { addDays, getWeekday, listDates } from '@Utils/dates';
import { getWeekStart } from '@Utils/getWeekStart';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface DateStripProps {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  /** A day off has no tile. */
  isWorkingDay: (date: IsoDate) => boolean;
  maximumDate?: IsoDate;
}

const SWIPE_DISTANCE = 48;
/** Seven days must fit the width of a small phone. */
const MAX_FONT_SCALE = 1.25;

/** The week around `value`. A swipe selects the same weekday of the previous or next week. */
export function DateStrip(props: DateStripProps): ReactElement {
  const { value, onChange, isWorkingDay, maximumDate = MAX_DATE } = props;
  const { weekdays, formatDate, formatWeekday } = useDateFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const start = getWeekStart(value, weekdays);

  function shiftWeek(direction: number): void {
    const date = addDays(value, direction * 7);
    if (date < MIN_DATE || addDays(start, direction * 7) > maximumDate) return;
    offset.set(direction * SWIPE_DISTANCE);
    onChange(date > maximumDate ? maximumDate : date);
  }

  const swipe = Gesture.Pan()
    .withTestId('dateStrip')
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .onUpdate(({ translationX }) => offset.set(translationX / 2))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) shiftWeek(-Math.sign(translationX));
      offset.set(withTiming(0));
    });

  function renderDay(date: IsoDate): ReactElement {
    const isSelected = date === value;
    const idleColor = isWorkingDay(date) ? colors.text : colors.secondaryText;
    const color = isSelected ? colors.onPrimary : idleColor;
    return (
      <Touchable
        key={date}
        aria-label={formatDate(date, 'long')}
        aria-selected={isSelected}
        disabled={date > maximumDate || date < MIN_DATE}
        onPress={() => onChange(date)}
        style={styles.target}
      >
        <View
          style={[
            styles.day,
            isWorkingDay(date) && styles.workingDay,
            date === today && styles.today,
            isSelected && styles.selected,
          ]}
        >
          <AppText variant="small" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatWeekday(getWeekday(date))}
          </AppText>
          <AppText variant="heading" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {Number(date.slice(-2))}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.strip}>
      <GestureDetector gesture={swipe}>
        <Animated.View style={[styles.week, offsetStyle]}>
          {listDates({ start, end: addDays(start, 6) }).map(renderDay)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { maxWidth: SIZE.contentMaxWidth, overflow: 'hidden' },
  week: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.page - 3,
    paddingTop: 2,
    paddingBottom: 8,
  },
  target: { flex: 1, minHeight: SIZE.touchTarget, paddingHorizontal: 3 },
  day: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  workingDay: { backgroundColor: colors.surface },
  today: { borderColor: colors.primaryText },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
