import * as chartContext from '@Screens/Gantt/ChartContext';
import { screen } from '@testing-library/react-native';
import type { Change } from '@Types/changes';

import { buildUser } from '../records';
import { finishAnimations, firePan, holdBar, renderGantt } from './gantt';

/** Every part of the chart calls `useChart` when it renders. */
async function countRenders(runStep) {
  const useChart = jest.spyOn(chartContext, 'useChart');
  await runStep();
  const renderCount = useChart.mock.calls.length;
  useChart.mockRestore();
  return renderCount;
}

/** Opens the Gantt of `records`, drags the bar of `taskName` and scrolls down. */
export async function measureGanttCosts(records: Change[], taskName: string) {
  await renderGantt(records, { user: buildUser({ plan: 'paid' }) });
  const viewCount = screen
    .getByTestId('gantt-chart')
    .findAll((node) => typeof node.type === 'string').length;

  const finger = holdBar(taskName);
  await finger.moveTo(0.6);
  await finishAnimations();
  const betweenSnapsRenderCount = await countRenders(() => finger.moveTo(1.4));
  const dragRenderCount = await countRenders(() => finger.moveTo(2));
  await finger.cancelTouch();
  await finishAnimations();

  const scrollRenderCount = await countRenders(() =>
    firePan({ x: 100, y: 330 }, { x: 100, y: 50 }),
  );
  screen.unmount();
  return { viewCount, betweenSnapsRenderCount, dragRenderCount, scrollRenderCount };
}
