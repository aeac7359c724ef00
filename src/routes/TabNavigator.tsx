import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Menu from 'lucide-react-native/icons/menu';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/AppText';
import type {Icon} from '../components/icon';
import {CheckScreen} from '../screens/check/CheckScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {GuidesScreen} from '../screens/guides/list/GuidesScreen';
import {MoreScreen} from '../screens/more/MoreScreen';
import {ReportsScreen} from '../screens/reports/ReportsScreen';
import {ROUTES} from '../shared/utils/routes';
import {colors, fonts} from '../styles/theme';

export type TabParams = Record<
  'Dashboard' | 'Guides' | 'Check' | 'Reports' | 'More',
  undefined
>;

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParams>();

const createTabOptions = (title: string, TabIcon: Icon) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarLabel: ({color, focused}: {color: string; focused: boolean}) => (
    <AppText
      variant="caption"
      color={color}
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, focused && styles.focusedLabel]}>
      {title}
    </AppText>
  ),
  tabBarIcon: ({color}: {color: string}) => <TabIcon size={22} color={color} />,
});

export const TabNavigator = () => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      <Tab.Screen
        name={ROUTES.Dashboard}
        component={DashboardScreen}
        options={createTabOptions(t('tabs.dashboard'), LayoutDashboard)}
      />
      <Tab.Screen
        name={ROUTES.Guides}
        component={GuidesScreen}
        options={createTabOptions(t('tabs.guides'), FileText)}
      />
      <Tab.Screen
        name={ROUTES.Check}
        component={CheckScreen}
        options={createTabOptions(t('tabs.check'), ListChecks)}
      />
      <Tab.Screen
        name={ROUTES.Reports}
        component={ReportsScreen}
        options={createTabOptions(t('tabs.reports'), ChartColumn)}
      />
      <Tab.Screen
        name={ROUTES.More}
        component={MoreScreen}
        options={createTabOptions(t('tabs.more'), Menu)}
      />
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  // The label extends over the tab's padding, so that it fits at a width of 320.
  label: {maxWidth: '120%', marginHorizontal: -5},
  focusedLabel: {fontFamily: fonts.bold},
});
