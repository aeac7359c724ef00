import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {OverlayProvider} from '../components/overlay/OverlayProvider';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {MembershipSync} from '../screens/organizations/MembershipSync';
import {useAccessLossToast} from '../screens/organizations/useAccessLossToast';
import {useAppSelector} from '../shared/redux/hooks';
import {
  selectOrganization,
  selectSessionKey,
  selectUser,
} from '../shared/redux/sessionSlice';
import {useServices} from '../shared/services';
import {ROUTES} from '../shared/utils/routes';
import {colors} from '../styles/theme';
import {checkScreens} from './checkScreens';
import {dashboardScreens} from './dashboardScreens';
import {guideScreens} from './guideScreens';
import {accountScreens, settingsScreens} from './settingsScreens';
import {Stack} from './stack';
import {TabNavigator} from './TabNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.action,
    background: colors.background,
    card: colors.surface,
    border: colors.divider,
    text: colors.text,
  },
};

export const RootNavigator = () => {
  const {hideSplash} = useServices();
  const user = useAppSelector(selectUser);
  const organization = useAppSelector(selectOrganization);
  // A new key discards every screen's state when the user or the organization changes.
  const sessionKey = useAppSelector(selectSessionKey);
  useAccessLossToast();

  return (
    <NavigationContainer
      key={sessionKey}
      theme={NAVIGATION_THEME}
      onReady={hideSplash}>
      {user && <MembershipSync />}
      <OverlayProvider>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {organization && (
            <>
              <Stack.Screen name={ROUTES.Tabs} component={TabNavigator} />
              {dashboardScreens}
              {guideScreens}
              {checkScreens}
              {settingsScreens}
            </>
          )}
          {user ? (
            accountScreens
          ) : (
            <Stack.Screen name={ROUTES.SignIn} component={SignInScreen} />
          )}
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
};
