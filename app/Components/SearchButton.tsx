import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface SearchButtonProps {
  /** Null while the search field is closed. */
  searchText: string | null;
  onChange: (searchText: string | null) => void;
}

/** The header button that opens and closes a list's `SearchField`. */
export function SearchButton({ searchText, onChange }: SearchButtonProps): ReactElement {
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
