import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {CheckParams} from './checkScreens';
import type {DashboardParams} from './dashboardScreens';
import type {GuideParams} from './guideScreens';
import type {SettingsParams} from './settingsScreens';
import type {TabParams} from './TabNavigator';

export type StackParams = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & DashboardParams &
  GuideParams &
  CheckParams &
  SettingsParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export const Stack = createNativeStackNavigator<StackParams>();

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<StackParams>>();
