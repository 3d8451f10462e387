import { IconButton } from '@Components/IconButton';
import { getHistory } from '@Stores/history';
import { useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChart } from '../../ChartContext';

const STACKS = [
  { stack: 'undo', icon: Undo2 },
  { stack: 'redo', icon: Redo2 },
] as const;

export function HistoryButtons(): ReactElement[] {
  const { t } = useTranslation();
  const { model, commands } = useChart();
  const history = useWorkspaceState((state) => getHistory(state, model.data.project.id));
  return STACKS.map(({ stack, icon }) => (
    <IconButton
      key={stack}
      icon={icon}
      label={t(`common.${stack}`)}
      disabled={history[stack].length === 0}
      onPress={() => commands.revertStep(stack)}
    />
  ));
}
