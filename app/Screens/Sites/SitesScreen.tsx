import { IconButton } from '@Components/IconButton';
import { SearchButton } from '@Components/ListSearch';
import { QueryView } from '@Components/QueryView';
import { TabScreen } from '@Components/TabScreen';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { usePreference } from '@Stores/hooks/usePreference';
import { useSites } from '@Stores/hooks/useSites';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSites } from './Components/NoSites';
import { SiteList } from './Components/SiteList';

export function SitesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { isDark } = useTheme();
  const [, setTheme] = usePreference('theme');
  const today = useToday();
  const sitesQuery = useSites(today);
  const [searchText, setSearchText] = useState<string | null>(null);
  const hasSites = sitesQuery.status === 'ready' && sitesQuery.data.length > 0;

  return (
    <TabScreen
      title={t('navigation.tabs.Sites')}
      caption={formatDate(today, 'long')}
      actions={
        <>
          {hasSites && <SearchButton searchText={searchText} onChange={setSearchText} />}
          <IconButton
            isFilled
            icon={isDark ? Sun : Moon}
            label={t(isDark ? 'sites.useLightTheme' : 'sites.useDarkTheme')}
            onPress={() => setTheme(isDark ? 'light' : 'dark')}
          />
        </>
      }
    >
      <QueryView query={sitesQuery}>
        {(sites) =>
          hasSites ? (
            <SiteList
              sites={sites}
              today={today}
              searchText={searchText}
              onSearchTextChange={setSearchText}
            />
          ) : (
            <NoSites />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
