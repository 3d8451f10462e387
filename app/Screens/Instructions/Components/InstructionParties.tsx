import { AppText } from '@Components/AppText';
import { useTheme } from '@Hooks/useTheme';
import type { InstructionAccess } from '@Stores/instructions';
import type { Instruction } from '@Types/records';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface InstructionPartiesProps {
  instruction: Instruction;
  access: InstructionAccess;
}

/** "Sender → recipient", with "You" for the user. */
export function InstructionParties({ instruction, access }: InstructionPartiesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const from = access.isSender ? t('instructions.you') : instruction.fromName;
  const to = access.isRecipient ? t('instructions.you') : instruction.toName;
  return (
    <View accessible aria-label={t('instructions.parties', { from, to })} style={styles.row}>
      <AppText numberOfLines={3} style={styles.sender}>
        {from}
      </AppText>
      <View>
        <ArrowRight size={16} color={colors.secondaryText} />
      </View>
      <AppText numberOfLines={3} style={styles.recipient}>
        {to}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  sender: { maxWidth: '50%' },
  recipient: { flex: 1 },
});
