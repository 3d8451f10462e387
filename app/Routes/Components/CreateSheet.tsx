import { ActionGrid, type GridAction } from '@Components/ActionGrid';
import { OptionSheet } from '@Components/OptionSheet';
import { Sheet } from '@Components/Sheet';
import { ACCENTS } from '@Constants/theme';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useTheme } from '@Hooks/useTheme';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEditableProjects } from '@Stores/hooks/useEditableProjects';
import { getToday } from '@Utils/dates';
import Building from 'lucide-react-native/icons/building-complex';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackParamList } from '../types';

const [BLUE, TEAL, PURPLE, AMBER] = ACCENTS;

/** The tiles that create a record in one project. */
const PROJECT_TILES = [
  { feature: 'dailyReports', icon: ClipboardPen, accent: TEAL },
  { feature: 'instructions', icon: Megaphone, accent: AMBER },
] as const;
type TileFeature = (typeof PROJECT_TILES)[number]['feature'];

/** Asks what to create, and then for which site when several qualify. */
export function CreateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getAccent } = useTheme();
  const { requireProjectQuota } = usePlanGate();
  const [selectedFeature, setSelectedFeature] = useState<TileFeature | null>(null);
  const projectsByFeature = {
    dailyReports: useEditableProjects('dailyReports'),
    instructions: useEditableProjects('instructions'),
  };

  /** The side rail offers this sheet beside an open form, whose input `navigate` would replace. */
  function pushScreen<Name extends keyof StackParamList>(
    name: Name,
    params?: StackParamList[Name],
  ): void {
    navigation.dispatch(StackActions.push(name, params));
  }

  function openForm(feature: TileFeature, projectId: string): void {
    if (feature === 'instructions') pushScreen('NewInstruction', { projectId });
    else pushScreen('DailyReportEditor', { projectId, date: getToday() });
  }

  function selectFeature(feature: TileFeature): void {
    const projects = projectsByFeature[feature];
    if (projects.length > 1) {
      setSelectedFeature(feature);
    } else {
      onClose();
      openForm(feature, projects[0].id);
    }
  }

  if (selectedFeature) {
    return (
      <OptionSheet
        title={t('sites.create.chooseSite')}
        options={projectsByFeature[selectedFeature].map(({ id, name, color }) => ({
          value: id,
          label: name,
          color,
        }))}
        onSelect={(projectId) => openForm(selectedFeature, projectId)}
        onClose={onClose}
      />
    );
  }

  const actions: GridAction[] = [
    ...PROJECT_TILES.filter(({ feature }) => projectsByFeature[feature].length > 0).map(
      ({ feature, icon, accent }) => ({
        label: t(`sites.create.${feature}`),
        icon,
        color: getAccent(accent.light),
        onPress: () => selectFeature(feature),
      }),
    ),
    {
      label: t('sites.create.todo'),
      icon: ListChecks,
      color: getAccent(PURPLE.light),
      onPress: () => {
        onClose();
        pushScreen('TodoEditor');
      },
    },
    {
      label: t('sites.create.project'),
      icon: Building,
      color: getAccent(BLUE.light),
      onPress: () => {
        onClose();
        if (requireProjectQuota()) pushScreen('NewProject');
      },
    },
  ];

  return (
    <Sheet title={t('sites.create.title')} onClose={onClose}>
      <ActionGrid columnCount={actions.length === 3 ? 3 : 2} actions={actions} />
    </Sheet>
  );
}
