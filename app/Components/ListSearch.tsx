import { SIZE, SPACING } from '@Constants/theme';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { SearchField } from './SearchField';

interface SearchProps {
  /** Null while the search field is closed. */
  searchText: string | null;
  onChange: (searchText: string | null) => void;
}

/** The header button that opens and closes a `ListSearchField`. */
export function SearchButton({ searchText, onChange }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const isOpen = searchText !== null;
  return (
    <IconButton
      isFilled
      icon={isOpen ? X : Search}
      label={t(isOpen ? 'sites.search.close' : 'sites.search.open')}
      onPress={() => onChange(isOpen ? null : '')}
    />
  );
}

/** The field above a list. Renders nothing while it is closed. */
export function ListSearchField({
  label,
  searchText,
  onChange,
}: SearchProps & { label: string }): ReactElement | null {
  if (searchText === null) return null;
  return (
    <View style={styles.field}>
      <SearchField autoFocus label={label} value={searchText} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: SIZE.contentMaxWidth, paddingHorizontal: SPACING.page, paddingVertical: 4 },
});
