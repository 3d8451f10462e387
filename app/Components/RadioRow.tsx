import { SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { HexColor } from '@Types/records';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { ColorDot } from './ColorDot';
import { ListRow } from './ListRow';

interface RadioRowProps {
  label: string;
  description?: string;
  color?: HexColor;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a sheet or a picker. */
export function RadioRow({
  label,
  description,
  color,
  isSelected,
  onPress,
}: RadioRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      leading={color && <ColorDot color={color} />}
      trailing={isSelected && <Check size={SIZE.icon} color={colors.primaryText} />}
      onPress={onPress}
    />
  );
}
