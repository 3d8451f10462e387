import { RADIUS } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';

/** A card in the centre of a dimmed window. */
export const useDialogFrameStyles = createStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  card: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
