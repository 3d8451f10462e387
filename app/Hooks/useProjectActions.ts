import { usePlanGate } from '@Hooks/usePlanGate';
import { useNavigation } from '@react-navigation/native';
import { isFeatureAvailable } from '@Stores/access';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { Project } from '@Types/records';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Copy from 'lucide-react-native/icons/copy';
import FileInput from 'lucide-react-native/icons/file-input';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

export interface ProjectAction {
  label: string;
  icon: LucideIcon;
  /** Set on the shortcut that a site card marks with its count of open instructions. */
  hasBadge?: boolean;
  onPress: () => void;
}

interface ProjectActions {
  /** The screens that a site card links to. */
  shortcuts: ProjectAction[];
  /** The project's other screens. */
  screens: ProjectAction[];
  /** The screens that rename or copy the project. */
  management: ProjectAction[];
}

function omitUnavailable(actions: (ProjectAction | false)[]): ProjectAction[] {
  return actions.filter((action) => action !== false);
}

/** Returns the screens of `project` that its feature toggles and the user's access allow. */
export function useProjectActions(project: Project): ProjectActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requireProjectQuota } = usePlanGate();
  const { role, canEdit } = useProjectAccess(project);
  const params = { projectId: project.id };

  return {
    shortcuts: omitUnavailable([
      isFeatureAvailable(project, role, 'dailyReports') && {
        label: t('common.features.dailyReports'),
        icon: ClipboardPen,
        onPress: () => navigation.navigate('DailyReports', params),
      },
      isFeatureAvailable(project, role, 'instructions') && {
        label: t('common.features.instructions'),
        icon: Megaphone,
        hasBadge: true,
        onPress: () => navigation.navigate('Instructions', params),
      },
      {
        label: t('sites.menu.report'),
        icon: Printer,
        onPress: () => navigation.navigate('Report', params),
      },
    ]),
    screens: omitUnavailable([
      {
        label: t('status.title'),
        icon: TrendingUp,
        onPress: () => navigation.navigate('ProjectStatus', params),
      },
      isFeatureAvailable(project, role, 'workload') && {
        label: t('common.features.workload'),
        icon: ChartColumn,
        onPress: () => navigation.navigate('Workload', params),
      },
      isFeatureAvailable(project, role, 'todos') && {
        label: t('common.features.todos'),
        icon: ListChecks,
        onPress: () => navigation.navigate('ProjectTodos', params),
      },
      {
        label: t('sites.menu.members'),
        icon: Users,
        onPress: () => navigation.navigate('Members', params),
      },
      canEdit && {
        label: t('sites.menu.import'),
        icon: FileInput,
        onPress: () => navigation.navigate('Import', params),
      },
      role !== 'viewer' && {
        label: t('sites.menu.settings'),
        icon: SlidersHorizontal,
        onPress: () => navigation.navigate('ProjectSettings', params),
      },
    ]),
    management: omitUnavailable([
      canEdit && {
        label: t('sites.edit.title'),
        icon: Pencil,
        onPress: () => navigation.navigate('EditProject', params),
      },
      role !== 'viewer' && {
        label: t('sites.duplicate.title'),
        icon: Copy,
        onPress: () => {
          if (requireProjectQuota()) navigation.navigate('DuplicateProject', params);
        },
      },
    ]),
  };
}
