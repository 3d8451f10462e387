import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { ButtonGroup } from '@Components/ButtonGroup';
import { Card } from '@Components/Card';
import { FormScrollView } from '@Components/FormScrollView';
import { HeaderButton } from '@Components/HeaderButton';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { SPACING } from '@Constants/theme';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useShareInstruction } from '@Hooks/useShareInstruction';
import { createStyles } from '@Hooks/useTheme';
import { usePendingInstructionIds } from '@Stores/hooks/useInstructionDelivery';
import type { Instruction } from '@Types/records';
import { getInstructionStatus } from '@Utils/instructionStatus';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInstructionActions } from '../hooks/useInstructionActions';
import { InstructionLog } from './InstructionLog';
import { InstructionParties } from './InstructionParties';
import { InstructionStatusChip } from './InstructionStatusChip';
import { PendingNotice } from './PendingNotice';

export function InstructionView({ instruction }: { instruction: Instruction }): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const styles = useStyles();
  const { access, markReceived, confirmReceipt, confirmWithdrawal } =
    useInstructionActions(instruction);
  const { canReceive, canWithdraw, isRecipient } = access;
  const shareInstruction = useShareInstruction();
  const isPending = usePendingInstructionIds().includes(instruction.id);
  const status = getInstructionStatus(instruction);

  const shareButton = status !== 'withdrawn' && (
    <HeaderButton
      icon={Share}
      label={t('instructions.share.action')}
      onPress={() => shareInstruction(instruction)}
    />
  );

  const footer = (canReceive || canWithdraw) && (
    <ButtonGroup>
      {canWithdraw && (
        <Button
          variant="secondary"
          label={t('instructions.withdraw.action')}
          onPress={confirmWithdrawal}
        />
      )}
      {canReceive && (
        <Button
          label={t(isRecipient ? 'instructions.receive' : 'instructions.record.action')}
          onPress={isRecipient ? markReceived : confirmReceipt}
        />
      )}
    </ButtonGroup>
  );

  return (
    <Screen
      title={t('instructions.title')}
      subtitle={project.name}
      actions={shareButton}
      footer={footer}
    >
      <FormScrollView>
        <Card style={styles.card}>
          <View style={styles.status}>
            <InstructionStatusChip status={status} />
          </View>
          <AppText selectable role="heading" variant="figure">
            {instruction.subject}
          </AppText>
          <InstructionParties instruction={instruction} access={access} />
          {instruction.body !== '' && (
            <View style={styles.body}>
              <AppText selectable>{instruction.body}</AppText>
            </View>
          )}
        </Card>
        <Section title={t('instructions.log.title')}>
          <InstructionLog instruction={instruction} />
          {isPending && <PendingNotice />}
        </Section>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  card: { gap: 8 },
  status: { alignItems: 'flex-start' },
  body: {
    marginTop: 4,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: getTint(colors.secondaryText, 0.25),
  },
}));
