import { SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { HexColor } from '@Types/records';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement } from 'react';

import { ColorDot } from './ColorDot';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  color?: HexColor;
}

interface OptionSheetProps<Value> extends PropsWithChildren {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that chooses one of a few options and closes. `children` follow the options. */
export function OptionSheet<Value extends string | number | null>(
  props: OptionSheetProps<Value>,
): ReactElement {
  const { title, options, selectedValue, onSelect, onClose, children } = props;
  const { colors } = useTheme();
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ value, label, description, color }) => (
        <ListRow
          key={String(value)}
          role="radio"
          aria-checked={value === selectedValue}
          title={label}
          subtitle={description}
          leading={color && <ColorDot color={color} />}
          trailing={
            value === selectedValue && <Check size={SIZE.icon} color={colors.primaryText} />
          }
          onPress={() => {
            onClose();
            onSelect(value);
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}
