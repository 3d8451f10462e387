import { AppTextInput } from '@Components/AppTextInput';
import { MAX_CHART_FONT_SCALE } from '@Components/ChartText';
import { IconButton } from '@Components/IconButton';
import { MAX_TEXT_LENGTH } from '@Constants/limits';
import { createStyles, useTheme } from '@Hooks/useTheme';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useChart } from '../../ChartContext';
import type { RowNaming } from '../../hooks/useRowNaming';
import { HEADER_HEIGHT } from '../../model/metrics';
import { clampToLimits } from '../../model/viewport';

interface NameFieldProps {
  naming: RowNaming;
  revealPosition: (position: number) => void;
}

/** One input serves every row in turn, so that the keyboard stays up between them. */
export function NameField({ naming, revealPosition }: NameFieldProps): ReactElement | null {
  const { layout, schedule } = useChart().model;
  const target = useStore(naming.store, (state) => state.target);
  const row = target?.type === 'task' ? schedule.rowsByTaskId.get(target.taskId) : null;
  const position = row ? layout.positions[row.rowIndex] : layout.draftPosition;

  // `revealPosition` changes with the bounds, so this also runs when the keyboard appears.
  useEffect(() => {
    if (position >= 0) revealPosition(position);
  }, [position, revealPosition]);

  return (
    target && <NameInput naming={naming} position={position} isDraft={target.type === 'draft'} />
  );
}

function NameInput(props: { naming: RowNaming; position: number; isDraft: boolean }): ReactElement {
  const { naming, position, isDraft } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { bounds, viewport } = useChart();
  const { rowHeight, bodyHeight } = bounds;
  const { scrollY } = viewport;
  const text = useStore(naming.store, (state) => state.text);

  // The field follows its row, but never leaves the space above the keyboard.
  const positionStyle = useAnimatedStyle(() => {
    const y = clampToLimits(position * rowHeight - scrollY.get(), [0, bodyHeight - rowHeight]);
    return { transform: [{ translateY: y }] };
  });
  return (
    <Animated.View style={[styles.field, { left: insets.left, height: rowHeight }, positionStyle]}>
      <AppTextInput
        autoFocus
        aria-label={t('gantt.row.name')}
        placeholder={t(isDraft ? 'gantt.row.draftPlaceholder' : 'gantt.row.name')}
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        enterKeyHint={isDraft ? 'next' : 'done'}
        submitBehavior="submit"
        // React Native for Web reads only this older form of `submitBehavior`.
        blurOnSubmit={false}
        onChangeText={(nextText) => naming.store.setState({ text: nextText })}
        // Unlike a key handler, this does not fire for the Return that confirms an IME conversion.
        onSubmitEditing={naming.submitName}
        onBlur={naming.finishNaming}
        style={styles.input}
      />
      <IconButton
        icon={Check}
        label={t('common.done')}
        color={colors.primaryText}
        onPress={naming.finishNaming}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    width: 350,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 4,
    borderWidth: 2,
    borderRadius: 12,
    borderColor: colors.primaryText,
    backgroundColor: colors.background,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  input: { flex: 1, alignSelf: 'stretch', paddingLeft: 12 },
}));
