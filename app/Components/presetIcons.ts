import type { IndustryPreset } from '@Types/records';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building-complex';
import Construction from 'lucide-react-native/icons/construction';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import PlugZap from 'lucide-react-native/icons/plug-zap';

export const PRESET_ICONS: Record<IndustryPreset, LucideIcon> = {
  building: Building,
  civil: Construction,
  renovation: House,
  electricalMechanical: PlugZap,
  general: HardHat,
};
