import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeScreen } from '../modules/home/screens/home/home.screen';
import { SettingsScreen } from '../modules/settings/screens/settings/settings.screen';
import { TrustedPeopleScreen } from '../modules/trusted-people/screens/trusted-people/trusted-people.screen';
import { Icon, Touchable } from '../shared/components';
import { spacing, typography, useTheme } from '../shared/theme';
import type { TabParamList } from './navigation.types';
import { useJourneyRedirect } from './use-journey-redirect.hook';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: 'home' | 'people' | 'settings',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primaryText' : 'textMuted'}
      />
    ),
    // The default button has no pressed state on iOS.
    tabBarButton: props => (
      <Touchable
        role="tab"
        aria-label={props['aria-label'] ?? title}
        aria-selected={props['aria-selected']}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={title}
        style={props.style}
        onPress={props.onPress}
      >
        {props.children}
      </Touchable>
    ),
  };
}

export function TabsNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useJourneyRedirect();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.badge,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xxs,
        },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('Home', 'home')}
      />
      <Tab.Screen
        name="TrustedPeople"
        component={TrustedPeopleScreen}
        options={createTabOptions('People', 'people')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}
