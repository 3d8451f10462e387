import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { Section } from '@Components/Section';
import { showToast } from '@Components/Toast';
import { useServices } from '@Contexts/RuntimeContext';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { useRunEdit } from '@Hooks/useRunEdit';
import { setProjectLocation } from '@Stores/projectSettings';
import type { GeoLocation } from '@Types/records';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettingsSectionProps } from '../types';

type RequestStatus = 'idle' | 'pending' | 'refused' | 'failed';

function formatLocation({ lat, lon }: GeoLocation): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}

export function LocationSection({ project, canEdit }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { getCurrentLocation } = useServices();
  const runEdit = useRunEdit();
  const [status, setStatus] = useState<RequestStatus>('idle');
  const { location } = project;
  const hasFailed = status === 'refused' || status === 'failed';
  const failureMessage = hasFailed ? t(`projectSettings.location.${status}`) : undefined;
  useAnnouncement(failureMessage);

  function saveLocation(nextLocation: GeoLocation | null): Promise<boolean> {
    return runEdit((workspace) => setProjectLocation(workspace, project.id, nextLocation));
  }

  async function replaceLocation(nextLocation: GeoLocation | null): Promise<void> {
    if (!(await saveLocation(nextLocation))) return;
    showToast({
      message: t(`projectSettings.location.${nextLocation ? 'saved' : 'removed'}`),
      action: { label: t('common.undo'), onPress: () => saveLocation(location) },
    });
  }

  async function requestLocation(): Promise<void> {
    setStatus('pending');
    try {
      const currentLocation = await getCurrentLocation();
      if (currentLocation) await replaceLocation(currentLocation);
      setStatus(currentLocation ? 'idle' : 'refused');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Section title={t('projectSettings.location.title')}>
      <RowGroup>
        <ListRow
          icon={MapPin}
          title={location ? formatLocation(location) : t('projectSettings.location.empty')}
          subtitle={t('projectSettings.location.hint')}
          trailing={
            canEdit &&
            location && (
              <IconButton
                icon={X}
                label={t('projectSettings.location.remove')}
                onPress={() => replaceLocation(null)}
              />
            )
          }
        />
        {canEdit && (
          <Button
            variant="text"
            icon={LocateFixed}
            label={t('projectSettings.location.useCurrent')}
            isBusy={status === 'pending'}
            onPress={requestLocation}
          />
        )}
      </RowGroup>
      {hasFailed && (
        <AppText variant="caption" tone="secondaryText">
          {failureMessage}
        </AppText>
      )}
    </Section>
  );
}
