import { CoverableView } from '@Components/CoverableView';
import { createRequiredContext } from '@Contexts/createRequiredContext';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { Weather } from '@Types/records';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { RainDayPanel } from './RainDayPanel';

interface RainDayRequest {
  /** A working day. */
  date: IsoDate;
  /** Suggests the reason. */
  weather: Weather;
}

const [RainDayContext, useOpenRainDay] =
  createRequiredContext<(request: RainDayRequest) => void>('RainDayContext');
export { useOpenRainDay };

/** Shows the rain day over `children`, which stay mounted and keep their orientation. */
export function RainDayProvider({
  data,
  children,
}: PropsWithChildren<{ data: ProjectData }>): ReactElement {
  const [request, setRequest] = useState<RainDayRequest | null>(null);
  return (
    <RainDayContext value={setRequest}>
      <CoverableView isCovered={request !== null}>{children}</CoverableView>
      {request && (
        <RainDayPanel
          key={request.date}
          data={data}
          initialDate={request.date}
          weather={request.weather}
          onClose={() => setRequest(null)}
        />
      )}
    </RainDayContext>
  );
}
