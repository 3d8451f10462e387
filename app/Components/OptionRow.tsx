import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';

import { ListRow } from './ListRow';
import { type Option, OptionSheet } from './OptionSheet';

interface OptionRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option, and opens a sheet to choose another. */
export function OptionRow<Value extends string | null>(props: OptionRowProps<Value>): ReactElement {
  const { icon, title, options, value, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
