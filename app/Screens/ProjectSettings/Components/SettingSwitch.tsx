import { AppText } from '@Components/AppText';
import { ListRow } from '@Components/ListRow';
import { SwitchRow } from '@Components/SwitchRow';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface SettingSwitchProps {
  icon: LucideIcon;
  title: string;
  value: boolean;
  canEdit: boolean;
  onToggle: () => void;
}

/** A switch, or its state in words for a user who cannot edit. */
export function SettingSwitch(props: SettingSwitchProps): ReactElement {
  const { icon, title, value, canEdit, onToggle } = props;
  const { t } = useTranslation();
  if (canEdit) return <SwitchRow icon={icon} title={title} value={value} onChange={onToggle} />;
  const stateLabel = t(value ? 'projectSettings.on' : 'projectSettings.off');
  return (
    <ListRow
      icon={icon}
      title={title}
      trailing={<AppText tone="secondaryText">{stateLabel}</AppText>}
    />
  );
}
