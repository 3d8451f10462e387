import { CATEGORY_ICONS } from '@Components/categoryIcons';
import type { ColumnField } from '@Import/types';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import Link from 'lucide-react-native/icons/link';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTree from 'lucide-react-native/icons/list-tree';
import Percent from 'lucide-react-native/icons/percent';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Type from 'lucide-react-native/icons/type';
import Users from 'lucide-react-native/icons/users';

export const COLUMN_ICONS: Record<ColumnField, LucideIcon> = {
  ...CATEGORY_ICONS,
  name: Type,
  start: CalendarDays,
  end: CalendarCheck,
  duration: Clock,
  progress: Percent,
  predecessors: Link,
  id: Hash,
  wbs: ListOrdered,
  level: ListTree,
  assignees: Users,
  memo: StickyNote,
};
