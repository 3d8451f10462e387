import { AppText } from '@Components/AppText';
import { Sheet } from '@Components/Sheet';
import { createStyles } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SHORTCUT_LIST_CHORDS } from '../../hooks/useDeskKeyboard';
import { SHORTCUTS } from '../../table/shortcuts';

const ARROWS: Record<string, string> = {
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
};

const ENTRIES = [
  ...Object.entries(SHORTCUTS).map(([name, { actionsByChord }]) => ({
    name: name as keyof typeof SHORTCUTS,
    chords: Object.keys(actionsByChord),
  })),
  { name: 'clipboard', chords: ['Ctrl+C', 'Ctrl+V'] },
  { name: 'cancel', chords: ['Esc'] },
  { name: 'title', chords: SHORTCUT_LIST_CHORDS },
] as const;

export function ShortcutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet title={t('taskTable.shortcuts.title')} onClose={onClose}>
      <View role="list">
        {ENTRIES.map(({ name, chords }) => (
          <View key={name} role="listitem" style={styles.entry}>
            <AppText variant="caption" style={styles.description}>
              {t(`taskTable.shortcuts.${name}`)}
            </AppText>
            {chords.map((chord) => (
              <AppText key={chord} variant="caption" weight="semibold" style={styles.chord}>
                {chord
                  .split('+')
                  .map((key) => ARROWS[key] ?? key)
                  .join(' + ')}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  entry: { minHeight: 31, flexDirection: 'row', alignItems: 'center', gap: 6 },
  description: { flex: 1 },
  chord: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 6,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
