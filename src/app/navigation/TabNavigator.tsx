import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useActiveTeam} from '../../entities/team';
import {AdminHomeScreen} from '../../screens/AdminHomeScreen';
import {AssistantScreen} from '../../screens/AssistantScreen';
import {ContentScreen} from '../../screens/ContentScreen';
import {LeaderboardScreen} from '../../screens/LeaderboardScreen';
import {MyMapScreen} from '../../screens/MyMapScreen';
import {ProfileScreen} from '../../screens/ProfileScreen';
import {SettingsScreen} from '../../screens/SettingsScreen';
import {StaffHomeScreen} from '../../screens/StaffHomeScreen';
import {TeamScreen} from '../../screens/TeamScreen';
import type {TabParamList} from '../../shared/navigation';
import {Icon, makeStyles, useTheme, type IconName} from '../../shared/ui';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 58;

function buildTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({focused}) => (
      <Icon
        name={focused ? focusedIcon : icon}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator() {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isAdmin = useActiveTeam().role === 'admin';
  const homeOptions = buildTabOptions(t('tabs.home'), 'home-outline', 'home');

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarHideOnKeyboard: Platform.OS === 'android',
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      {isAdmin ? (
        <>
          <Tab.Screen
            name="AdminHome"
            component={AdminHomeScreen}
            options={homeOptions}
          />
          <Tab.Screen
            name="Team"
            component={TeamScreen}
            options={buildTabOptions(
              t('tabs.team'),
              'account-group-outline',
              'account-group',
            )}
          />
          <Tab.Screen
            name="Content"
            component={ContentScreen}
            options={buildTabOptions(
              t('tabs.content'),
              'cards-outline',
              'cards',
            )}
          />
        </>
      ) : (
        <>
          <Tab.Screen
            name="StaffHome"
            component={StaffHomeScreen}
            options={homeOptions}
          />
          <Tab.Screen
            name="Leaderboard"
            component={LeaderboardScreen}
            options={buildTabOptions(
              t('tabs.leaderboard'),
              'trophy-outline',
              'trophy',
            )}
          />
          <Tab.Screen
            name="MyMap"
            component={MyMapScreen}
            options={buildTabOptions(
              t('tabs.myMap'),
              'view-grid-outline',
              'view-grid',
            )}
          />
        </>
      )}
      <Tab.Screen
        name="Assistant"
        component={AssistantScreen}
        options={buildTabOptions(
          t('tabs.assistant'),
          'message-text-outline',
          'message-text',
        )}
      />
      {isAdmin ? (
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={buildTabOptions(t('tabs.settings'), 'cog-outline', 'cog')}
        />
      ) : (
        <Tab.Screen
          name="Profile"
          component={ProfileScreen}
          options={buildTabOptions(
            t('tabs.profile'),
            'account-outline',
            'account',
          )}
        />
      )}
    </Tab.Navigator>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  // The negative margin cancels the item's padding, so labels fit at 320 points.
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontFamily: 'System',
    fontWeight: '500',
    marginHorizontal: -spacing.xs,
    maxWidth: 120,
  },
}));
