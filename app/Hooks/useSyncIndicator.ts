import type { Tone } from '@Constants/theme';
import { type SyncSummary, useSyncEngine, useSyncSummary } from '@Stores/hooks/useSync';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';

const APPEARANCES = {
  local: { icon: HardDrive, tone: 'secondaryText' },
  synced: { icon: CloudCheck, tone: 'secondaryText' },
  downloading: { icon: CloudDownload, tone: 'secondaryText' },
  pending: { icon: CloudUpload, tone: 'secondaryText' },
  offline: { icon: CloudOff, tone: 'secondaryText' },
  sessionExpired: { icon: LogIn, tone: 'warning' },
  failed: { icon: CloudAlert, tone: 'warning' },
  rejected: { icon: CloudAlert, tone: 'warning' },
} as const;

type IndicatorState = keyof typeof APPEARANCES;

interface SyncIndicator {
  state: IndicatorState;
  label: string;
  icon: LucideIcon;
  tone: Tone;
  /** The rejected changes in the `rejected` state, and the pending ones otherwise. */
  count: number;
}

function getIndicatorState({
  failure,
  hasSynced,
  pendingCount,
  rejectedCount,
}: SyncSummary): IndicatorState {
  if (failure !== null && failure !== 'offline') return failure;
  if (pendingCount > 0) return 'pending';
  if (rejectedCount > 0) return 'rejected';
  return failure ?? (hasSynced ? 'synced' : 'downloading');
}

/** Describes the sync state of one project, or without `projectId` of the whole account. */
export function useSyncIndicator(projectId?: string): SyncIndicator {
  const { t } = useTranslation();
  const summary = useSyncSummary(projectId);
  const state = useSyncEngine() ? getIndicatorState(summary) : 'local';
  const count = state === 'rejected' ? summary.rejectedCount : summary.pendingCount;
  return { ...APPEARANCES[state], state, count, label: t(`sync.badge.${state}`, { count }) };
}
