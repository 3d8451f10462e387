import { SPACING } from '@Constants/theme';
import { useHasFinePointer } from '@Hooks/useHasFinePointer';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { BottomSheetFrame } from './BottomSheetFrame';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetDialog, type SheetProps } from './SheetDialog';

/**
 * Choices in a bottom sheet, open while it is mounted. A wide window or a mouse gets a dialog
 * instead. Text input belongs in a `Dialog`.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const hasFinePointer = useHasFinePointer();
  const { isWide } = useWindowLayout();
  const content = (
    <View style={styles.content}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
  const frameProps = { title, onClose, children: content };
  if (isWide || hasFinePointer) return <SheetDialog {...frameProps} />;
  return (
    <Overlay>
      <BottomSheetFrame {...frameProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  title: { flex: 1, marginVertical: 10 },
});
