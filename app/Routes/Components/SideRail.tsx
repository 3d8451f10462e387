import { RADIUS, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import { SIDE_RAIL_WIDTH, useWindowLayout } from '@Hooks/useWindowLayout';
import {
  findFocusedRoute,
  getFocusedRouteNameFromRoute,
  type NavigationState,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CreateButton } from './CreateButton';
import { TabButton } from './TabButton';

interface SideRailProps {
  /** The root stack's state, whose first route holds the tabs. */
  state: NavigationState;
}

const TAB_NAMES = ['Sites', 'Today', 'Todos', 'Settings'] as const;

/** Puts the rail beside every screen of a wide window but the Gantt, which needs the whole width. */
export function SideRailLayout({
  state,
  children,
}: PropsWithChildren<SideRailProps>): ReactElement {
  const { isWide } = useWindowLayout();
  const styles = useStyles();
  return (
    <View style={styles.layout}>
      {isWide && state.routes[state.index].name !== 'Gantt' && <SideRail state={state} />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

function SideRail({ state }: SideRailProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const tabName = getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Sites';
  const tabRoute =
    state.index === 0 ? { name: tabName, params: findFocusedRoute(state)?.params } : undefined;
  return (
    <View testID="side-rail" role="navigation" style={[styles.rail, { paddingTop: insets.top }]}>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        <Image aria-hidden source={require('../../../assets/mark.png')} style={styles.mark} />
        <CreateButton tabRoute={tabRoute} />
        <View role="tablist" style={styles.tabs}>
          {TAB_NAMES.map((name) => (
            <View key={name} style={[styles.tab, name === tabName && styles.selectedTab]}>
              <TabButton
                name={name}
                isSelected={name === tabName}
                onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }))}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layout: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
  rail: {
    width: SIDE_RAIL_WIDTH,
    borderRightWidth: 1,
    borderRightColor: `${colors.tabBarText}1F`,
    backgroundColor: colors.tabBar,
  },
  content: { alignItems: 'center', paddingBottom: SPACING.page },
  mark: { width: 80, height: 80, marginVertical: 2 },
  tabs: { alignSelf: 'stretch', gap: 6, marginTop: 24, paddingHorizontal: 8 },
  tab: { height: 64, overflow: 'hidden', borderRadius: RADIUS.card },
  selectedTab: { backgroundColor: `${colors.tabBarText}1F` },
}));
