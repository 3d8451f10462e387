import { SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { FieldBox } from './Field';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChange, onSubmit, autoFocus } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox isFocused={isFocused} style={styles.box}>
      <Search size={SIZE.icon} color={colors.secondaryText} />
      <AppTextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 2 },
  input: { flex: 1, minHeight: SIZE.touchTarget },
});
