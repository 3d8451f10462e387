import { MAX_NAME_LENGTH } from '@Constants/fields';
import { SPACING } from '@Constants/theme';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { useHasFinePointer } from '@Hooks/useHasFinePointer';
import { createStyles } from '@Hooks/useTheme';
import { useValidators } from '@Hooks/useValidators';
import { FlashList } from '@shopify/flash-list';
import { normalizeText } from '@Utils/text';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { FieldError } from './Field';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import type { Option } from './OptionSheet';
import { PanelHeader } from './PanelHeader';
import { RadioRow } from './RadioRow';
import { SearchField } from './SearchField';

interface PickerPageProps<Value> {
  searchLabel: string;
  /** Shown when there is nothing to choose or create. */
  emptyMessage?: string;
  options: readonly Omit<Option<Value>, 'description'>[];
  /** Called only for the rows on screen. */
  getDescription?: (value: Value) => string | undefined;
  selectedValue?: Value;
  /** The option at the top until the user searches. */
  initialIndex?: number;
  onSelect: (value: Value) => void;
  /** With it, a name that no option has can be added. */
  onCreate?: (name: string) => void;
  onClose: () => void;
}

const NAME_RULES = { maxLength: MAX_NAME_LENGTH };

/** A searchable list that covers the form, which keeps its values and scroll position below it. */
export function PickerPage<Value>(props: PickerPageProps<Value>): ReactElement {
  const {
    searchLabel,
    emptyMessage,
    options,
    selectedValue,
    initialIndex,
    onSelect,
    onCreate,
    onClose,
  } = props;
  const { t } = useTranslation();
  const { validateText } = useValidators();
  const hasFinePointer = useHasFinePointer();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  useHardwareBack(onClose);

  const labels = useMemo(() => options.map(({ label }) => normalizeText(label)), [options]);
  const query = normalizeText(searchText);
  const matches = options.filter((_, index) => labels[index].includes(query));
  const canCreate = onCreate !== undefined && query !== '' && !labels.includes(query);
  const newName = searchText.trim();
  const nameError = validateText(newName, NAME_RULES);

  /** Return chooses the exact match, or else the only row. */
  function submitSearch(): void {
    if (query === '') return;
    const exactMatch = options.find((_, index) => labels[index] === query);
    if (exactMatch) onSelect(exactMatch.value);
    else if (matches.length === 1 && !canCreate) onSelect(matches[0].value);
    else if (matches.length === 0 && canCreate && !nameError) onCreate(newName);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top}
      style={styles.page}
    >
      <PanelHeader>
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onClose} />
        <View style={styles.search}>
          <SearchField
            label={searchLabel}
            value={searchText}
            // On a phone the keyboard would cover the options.
            autoFocus={hasFinePointer || (options.length === 0 && onCreate !== undefined)}
            onChange={setSearchText}
            onSubmit={submitSearch}
          />
        </View>
      </PanelHeader>
      <FlashList
        // A new list for each query, so that its matches show from the first one.
        key={query}
        data={matches}
        initialScrollIndex={query === '' ? initialIndex : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom: insets.bottom }}
        renderItem={({ item: { value, label, color } }) => (
          <RadioRow
            label={label}
            description={props.getDescription?.(value)}
            color={color}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        )}
        ListFooterComponent={
          canCreate ? <CreateRow name={newName} error={nameError} onCreate={onCreate} /> : null
        }
        ListEmptyComponent={
          canCreate ? null : (
            <AppText tone="secondaryText" style={styles.emptyMessage}>
              {emptyMessage}
            </AppText>
          )
        }
      />
    </KeyboardAvoidingView>
  );
}

interface CreateRowProps {
  name: string;
  error?: string;
  onCreate: (name: string) => void;
}

function CreateRow({ name, error, onCreate }: CreateRowProps): ReactElement {
  const { t } = useTranslation();
  if (error) return <FieldError message={error} />;
  return (
    <ListRow
      icon={Plus}
      tone="primaryText"
      title={t('common.addNamed', { name })}
      trailing={null}
      onPress={() => onCreate(name)}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  search: { flex: 1 },
  emptyMessage: { padding: 24, textAlign: 'center' },
}));
