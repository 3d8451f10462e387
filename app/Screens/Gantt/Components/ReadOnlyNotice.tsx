import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { SIZE, SPACING } from '@Constants/theme';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useTheme } from '@Hooks/useTheme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useChart } from '../ChartContext';

const HEIGHT = 26;

/** Says why the chart or its later rows cannot be edited, in less height than a banner takes. */
export function ReadOnlyNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { colors, getTint } = useTheme();
  const { explainLimit } = usePlanGate();
  const insets = useSafeAreaInsets();
  const { data, access } = useChart().model;
  const { rowLimit, role } = access;
  const reason = access.readOnlyReason ?? (data.tasks.length > rowLimit ? 'rowLimit' : null);
  if (!reason) return null;

  const isViewer = reason === 'viewer';
  const tone = isViewer ? 'secondaryText' : 'warning';
  const Icon = isViewer ? Eye : Lock;
  const noticeStyle = {
    paddingLeft: insets.left + SPACING.page,
    paddingRight: insets.right + SPACING.page,
    backgroundColor: getTint(colors[tone]),
  };
  const notice = (
    <View style={[styles.notice, noticeStyle]}>
      <Icon size={14} color={colors[tone]} />
      <AppText variant="caption" tone={tone} numberOfLines={2} style={styles.message}>
        {reason === 'rowLimit'
          ? t('gantt.rowLimitNotice', { rowLimit })
          : t(`common.readOnly.${reason}`)}
      </AppText>
      {!isViewer && <ChevronRight size={14} color={colors[tone]} />}
    </View>
  );
  if (isViewer) return notice;
  return (
    <Touchable
      hitSlop={{ bottom: SIZE.touchTarget - HEIGHT }}
      onPress={() => explainLimit(reason, role)}
      style={styles.target}
    >
      {notice}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { zIndex: 1 },
  notice: { minHeight: HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 8 },
  message: { flexShrink: 1 },
});
