import type { ReportSection } from '@Reports/types';
import type { LucideIcon } from 'lucide-react-native';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Megaphone from 'lucide-react-native/icons/megaphone';

export const SECTION_ICONS: Record<ReportSection, LucideIcon> = {
  schedule: ChartGantt,
  dailyReports: ClipboardPen,
  instructions: Megaphone,
};
