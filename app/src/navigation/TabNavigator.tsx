import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { useLocale } from '@hooks/useLocale';
import { usePractice } from '@hooks/usePractice';
import { useTextScale } from '@hooks/useTextScale';
import { useTheme } from '@hooks/useTheme';
import { CaseListScreen } from '@screens/caseList/CaseListScreen';
import { HistoryScreen } from '@screens/history/HistoryScreen';
import { PracticeScreen } from '@screens/practice/PracticeScreen';
import { SettingsScreen } from '@screens/settings/SettingsScreen';
import type { IconName } from '@theme/icons';
import { radius } from '@theme/metrics';
import { textStyles } from '@theme/typography';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICON_ROW_HEIGHT = 40;

function TabIcon({ icon, focused }: { icon: IconName; focused: boolean }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, focused && { backgroundColor: colors.primaryLight }]}>
      <Icon name={icon} color={focused ? 'primary' : 'textSecondary'} size={20} />
    </View>
  );
}

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <TabIcon icon={icon} focused={focused} />,
    tabBarLabel: ({ focused }) => (
      <Text variant="caption" color={focused ? 'primary' : 'textSecondary'}>
        {title}
      </Text>
    ),
  };
}

export function TabNavigator() {
  const { words } = useLocale();
  const labelHeight = textStyles.caption.lineHeight * useTextScale();
  const isInPractice = usePractice().ward !== undefined;
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: ICON_ROW_HEIGHT + labelHeight + bottom },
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
      {isInPractice ? (
        <Tabs.Screen
          name="Practice"
          component={PracticeScreen}
          options={tab(words.practice.title, 'practice')}
        />
      ) : (
        <Tabs.Screen
          name="Settings"
          component={SettingsScreen}
          options={tab(words.settings.title, 'settings')}
        />
      )}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: 56,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
