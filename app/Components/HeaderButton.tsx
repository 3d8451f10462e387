import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { IconButton } from './IconButton';

interface HeaderButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A labelled action beside a title. With large text only its icon shows, to leave the title room. */
export function HeaderButton({ icon, label, onPress }: HeaderButtonProps): ReactElement {
  return useWindowLayout().isNarrow ? (
    <IconButton isFilled icon={icon} label={label} onPress={onPress} />
  ) : (
    <Button isCompact variant="secondary" icon={icon} label={label} onPress={onPress} />
  );
}
