import { Chip, ChipRow } from '@Components/Chip';
import { SPACING } from '@Constants/theme';
import { matchesQuery } from '@Utils/text';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipient } from '../hooks/useRecipients';

interface RecipientSuggestionsProps {
  recipients: readonly Recipient[];
  value: Recipient;
  onSelect: (recipient: Recipient) => void;
}

const MAX_SUGGESTION_COUNT = 20;

/** The recipients that match the typed name. The selected one stays among all the others. */
export function RecipientSuggestions(props: RecipientSuggestionsProps): ReactElement | null {
  const { recipients, value, onSelect } = props;
  const selected = recipients.find(
    ({ name, userId }) => name === value.name && userId === value.userId,
  );
  const suggestions = recipients
    .filter(({ name }) => selected !== undefined || matchesQuery(name, value.name))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.row}>
      <ChipRow>
        {suggestions.map((recipient) => (
          <Chip
            key={recipient.userId ?? recipient.name}
            label={recipient.name}
            icon={recipient.userId ? UserCheck : undefined}
            isSelected={recipient === selected}
            onPress={() => onSelect(recipient)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -SPACING.page } });
