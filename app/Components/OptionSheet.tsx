import type { HexColor } from '@Types/records';
import type { PropsWithChildren, ReactElement } from 'react';

import { RadioRow } from './RadioRow';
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
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ value, ...option }) => (
        <RadioRow
          key={String(value)}
          {...option}
          isSelected={value === selectedValue}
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
