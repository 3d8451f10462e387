import { StatusChip } from '@Components/StatusChip';
import type { InstructionStatus } from '@Utils/instructionStatus';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export const STATUS_STYLES = {
  issued: { icon: Clock, tone: 'warning' },
  received: { icon: CheckCheck, tone: 'success' },
  withdrawn: { icon: Undo, tone: 'secondaryText' },
} as const;

export function InstructionStatusChip({ status }: { status: InstructionStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`instructions.status.${status}`)} {...STATUS_STYLES[status]} />;
}
