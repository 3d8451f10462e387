import { Button } from '@Components/Button';
import { OptionSheet } from '@Components/OptionSheet';
import { SegmentedControl } from '@Components/SegmentedControl';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ViewportCommands } from '../../hooks/useViewportCommands';
import { getTimeUnit, ZOOM_DAY_WIDTHS } from '../../model/timeScale';

interface ZoomControlProps {
  dayWidth: number;
  viewportCommands: ViewportCommands;
  /** Shows only the current option, on a button that opens the others. */
  isCompact: boolean;
}

const ZOOM_OPTIONS = ['day', 'week', 'month', 'fit'] as const;
type ZoomOption = (typeof ZOOM_OPTIONS)[number];

function getZoomOption(dayWidth: number, fitDayWidth: number): ZoomOption {
  if (dayWidth === fitDayWidth) return 'fit';
  const unit = getTimeUnit(dayWidth);
  return unit === 'year' ? 'month' : unit;
}

export function ZoomControl({
  dayWidth,
  viewportCommands,
  isCompact,
}: ZoomControlProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = ZOOM_OPTIONS.map((value) => ({ value, label: t(`gantt.zoom.${value}`) }));
  const selectedOption = getZoomOption(dayWidth, viewportCommands.fitDayWidth);

  function selectOption(option: ZoomOption): void {
    if (option === 'fit') viewportCommands.zoomToFit();
    else viewportCommands.zoomTo(ZOOM_DAY_WIDTHS[option]);
  }

  if (!isCompact) {
    return (
      <SegmentedControl
        label={t('gantt.zoom.label')}
        options={options}
        value={selectedOption}
        onChange={selectOption}
      />
    );
  }
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={ZoomIn}
        label={t(`gantt.zoom.${selectedOption}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('gantt.zoom.label')}
          options={options}
          selectedValue={selectedOption}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
