import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@components/ui/Icon';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { CaseListScreen } from '@screens/caseList/CaseListScreen';
import { HistoryScreen } from '@screens/history/HistoryScreen';
import { SettingsScreen } from '@screens/settings/SettingsScreen';
import type { IconName } from '@theme/icons';
import { textStyles } from '@theme/typography';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 56;

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'textSecondary'} />,
  };
}

export function TabNavigator() {
  const { words } = useLocale();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: textStyles.caption,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}>
      <Tabs.Screen
        name="CaseList"
        component={CaseListScreen}
        options={tab(words.caseList.title, 'labours')}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={tab(words.history.title, 'history')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(words.settings.title, 'settings')}
      />
    </Tabs.Navigator>
  );
}
