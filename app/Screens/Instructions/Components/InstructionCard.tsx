import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/theme';
import { useFormatInstant } from '@Hooks/useFormatInstant';
import { createStyles } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { IsoDateTime } from '@Types/dates';
import type { Instruction } from '@Types/records';
import { getInstructionStatus, type InstructionStatus } from '@Utils/instructionStatus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInstructionActions } from '../hooks/useInstructionActions';
import { InstructionParties } from './InstructionParties';
import { InstructionStatusChip } from './InstructionStatusChip';
import { PendingNotice } from './PendingNotice';

interface InstructionCardProps {
  instruction: Instruction;
  /** True while the server lacks a change of the instruction. */
  isPending: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function InstructionCard({
  instruction,
  isPending,
  isSelected,
  onPress,
}: InstructionCardProps): ReactElement {
  const { subject, body, issuedAt, receivedAt, withdrawnAt } = instruction;
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const { isNarrow } = useWindowLayout();
  const styles = useStyles();
  const { access, markReceived } = useInstructionActions(instruction);
  const status = getInstructionStatus(instruction);
  const hasReceiveButton = access.isRecipient && access.canReceive;

  function renderEvent(event: InstructionStatus, instant: IsoDateTime | null): ReactElement {
    return (
      <View style={styles.column}>
        <AppText variant="caption" tone="secondaryText">
          {t(`instructions.events.${event}`)}
        </AppText>
        <AppText variant="caption">{instant ? formatInstant(instant) : '–'}</AppText>
      </View>
    );
  }

  return (
    <View
      style={[
        styles.card,
        status === 'issued' && styles.highlighted,
        isSelected && styles.selected,
      ]}
    >
      <Touchable aria-selected={isSelected} onPress={onPress} style={styles.content}>
        <View style={isNarrow ? styles.stackedHeader : styles.row}>
          <AppText
            variant="heading"
            tone={withdrawnAt ? 'secondaryText' : 'text'}
            numberOfLines={3}
            style={[!isNarrow && styles.subject, status === 'withdrawn' && styles.withdrawn]}
          >
            {subject}
          </AppText>
          <View style={!isNarrow && styles.status}>
            <InstructionStatusChip status={status} />
          </View>
        </View>
        <InstructionParties instruction={instruction} access={access} />
        {body !== '' && (
          // The recipient must be able to read all that the button acknowledges.
          <AppText
            tone={hasReceiveButton ? 'text' : 'secondaryText'}
            numberOfLines={hasReceiveButton ? undefined : 2}
          >
            {body}
          </AppText>
        )}
        <View style={styles.row}>
          {renderEvent('issued', issuedAt)}
          {(receivedAt !== null || withdrawnAt === null) && renderEvent('received', receivedAt)}
          {withdrawnAt !== null && renderEvent('withdrawn', withdrawnAt)}
        </View>
        {isPending && <PendingNotice />}
      </Touchable>
      {hasReceiveButton && (
        <Button
          isCompact
          label={t('instructions.receive')}
          onPress={markReceived}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  card: {
    marginBottom: SPACING.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.warning, backgroundColor: getTint(colors.warning, 0.07) },
  selected: { borderColor: colors.primaryText, backgroundColor: getTint(colors.primaryText) },
  content: { gap: 8, padding: 13, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  stackedHeader: { flexDirection: 'column-reverse', alignItems: 'flex-start', gap: 8 },
  column: { flex: 1 },
  subject: { flex: 1, paddingTop: 2 },
  withdrawn: { textDecorationLine: 'line-through' },
  status: { maxWidth: '50%' },
  button: { margin: 13, marginTop: 0 },
}));
