import { RADIUS, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';

export const useFieldStyles = createStyles(({ colors }) => ({
  /** Two fields side by side, or one above the other in a narrow window. */
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  column: { flexGrow: 1, flexBasis: 180 },
  /** The frame of one assignee or predecessor. */
  item: {
    padding: SPACING.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  removeButton: { marginRight: -10 },
}));
