import { AppText } from '@Components/AppText';
import { ListRow } from '@Components/ListRow';
import { useFormatInstant } from '@Hooks/useFormatInstant';
import type { IsoDateTime } from '@Types/dates';
import type { Instruction } from '@Types/records';
import { getInstructionStatus } from '@Utils/instructionStatus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_STYLES } from './InstructionStatusChip';

/** Who issued, received and withdrew an instruction, and when. */
export function InstructionLog({ instruction }: { instruction: Instruction }): ReactElement {
  const { fromName, toName, issuedAt, receivedAt, receiptRecordedBy, withdrawnAt } = instruction;
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const bySender = t('instructions.log.by', { name: fromName });

  function renderInstant(instant: IsoDateTime): ReactElement {
    return (
      <AppText variant="caption" style={styles.instant}>
        {formatInstant(instant)}
      </AppText>
    );
  }

  return (
    <View>
      <ListRow
        icon={Megaphone}
        title={t('instructions.events.issued')}
        subtitle={bySender}
        trailing={renderInstant(issuedAt)}
      />
      {getInstructionStatus(instruction) === 'issued' && (
        <ListRow
          {...STATUS_STYLES.issued}
          title={t('instructions.log.pending', { name: toName })}
        />
      )}
      {receivedAt !== null && (
        <ListRow
          {...STATUS_STYLES.received}
          title={t('instructions.events.received')}
          subtitle={
            receiptRecordedBy
              ? t('instructions.log.recordedBy', { name: receiptRecordedBy })
              : t('instructions.log.by', { name: toName })
          }
          trailing={renderInstant(receivedAt)}
        />
      )}
      {withdrawnAt !== null && (
        <ListRow
          {...STATUS_STYLES.withdrawn}
          title={t('instructions.events.withdrawn')}
          subtitle={bySender}
          trailing={renderInstant(withdrawnAt)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ instant: { maxWidth: '40%', textAlign: 'right' } });
