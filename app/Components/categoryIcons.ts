import type { CategoryType } from '@Stores/categories';
import type { LucideIcon } from 'lucide-react-native';
import Hammer from 'lucide-react-native/icons/hammer';
import Layers from 'lucide-react-native/icons/layers';

export const CATEGORY_ICONS: Record<CategoryType, LucideIcon> = { workType: Hammer, group: Layers };
