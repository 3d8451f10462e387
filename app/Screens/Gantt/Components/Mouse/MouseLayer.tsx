import { useServices } from '@Contexts/RuntimeContext';
import type { MouseCursor } from '@Services/InputServices';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import type { Point } from '@Utils/dependencyPath';
import { type ReactNode, type RefObject, useEffect, useEffectEvent, useState } from 'react';
import type { View } from 'react-native';

import { useChart } from '../../ChartContext';
import { useWheel } from '../../hooks/useWheel';
import { findMouseBarPart, type MouseBarPart } from '../../model/hitTest';
import { MOUSE_RESIZER_WIDTH } from '../../model/metrics';
import { HIDDEN_POSITION } from '../../model/rowLayout';
import { getPositionAt } from '../../model/viewport';
import { RowHover } from './RowHover';

interface MouseLayerProps {
  chartRef: RefObject<View | null>;
  updateView: UpdateGanttView;
}

const CURSORS: Record<MouseBarPart, MouseCursor> = {
  move: 'move',
  resizeStart: 'ew-resize',
  resizeEnd: 'ew-resize',
  SS: 'crosshair',
  FS: 'crosshair',
};

/** What a mouse adds to the chart: the wheel, cursors and hover marks. */
export function MouseLayer({ chartRef, updateView }: MouseLayerProps): ReactNode {
  const { deskInput } = useServices();
  const { model, viewport, bounds, touch, columns } = useChart();
  const [position, setPosition] = useState(HIDDEN_POSITION);
  const [isOverBar, setIsOverBar] = useState(false);
  const handleWheel = useEffectEvent(useWheel(updateView));

  const handleHover = useEffectEvent(({ x, y }: Point): MouseCursor | null => {
    const hoveredPosition = getPositionAt(viewport, bounds, y);
    const timelineX = x - bounds.paneWidth;
    const target = touch.hitTargets
      .get()
      .find((candidate) => candidate.position === hoveredPosition);
    const part =
      target && timelineX >= 0
        ? findMouseBarPart(target, timelineX + viewport.scrollX.get(), viewport.dayWidth.get())
        : null;
    touch.isMouseOver.set(true);
    setPosition(hoveredPosition);
    setIsOverBar(part !== null);

    const hasTable = columns.length > 0;
    if (hasTable && Math.abs(timelineX) <= MOUSE_RESIZER_WIDTH / 2) return 'col-resize';
    if (hasTable && timelineX < 0 && model.layout.rows[hoveredPosition]) return 'cell';
    return part && CURSORS[part];
  });

  useEffect(() => {
    if (!chartRef.current) return undefined;
    return deskInput?.subscribeToMouse(chartRef.current, {
      onHover: (point) => handleHover(point),
      onWheel: (step) => {
        setPosition(HIDDEN_POSITION);
        handleWheel(step);
      },
      onLeave: () => {
        setPosition(HIDDEN_POSITION);
        touch.isMouseOver.set(false);
      },
    });
  }, [chartRef, deskInput, touch]);

  const row = model.layout.rows[position];
  return row && <RowHover row={row} position={position} isOverBar={isOverBar} />;
}
