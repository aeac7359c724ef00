import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Touchable} from '../../components/Touchable';
import {useAppNavigation} from '../../routes/stack';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectOrganization, selectUser} from '../../shared/redux/sessionSlice';
import {ROUTES} from '../../shared/utils/routes';
import {layout} from '../../styles/layout';
import {colors, sizes, spacing} from '../../styles/theme';
import {DashboardLayout} from './DashboardLayout';

export const DashboardScreen = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const organization = useAppSelector(selectOrganization);

  const titleBar = (
    <View style={[layout.spacedRow, styles.titleBar]}>
      <Touchable
        accessibilityHint={t('organizations.switch')}
        onPress={() => navigation.navigate(ROUTES.Organizations)}
        style={[layout.row, layout.shrink, styles.button]}>
        <AppText
          variant="subheading"
          color={colors.onHeader}
          numberOfLines={1}
          style={layout.shrink}>
          {organization?.name}
        </AppText>
        <View>
          <ChevronDown size={18} color={colors.onHeader} />
        </View>
      </Touchable>
      <Touchable
        aria-label={t('dashboard.account')}
        onPress={() => navigation.navigate(ROUTES.Tabs, {screen: ROUTES.More})}
        style={[layout.row, styles.button]}>
        <Avatar name={user?.name ?? ''} />
      </Touchable>
    </View>
  );
  return <DashboardLayout titleBar={titleBar} />;
};

const styles = StyleSheet.create({
  titleBar: {paddingHorizontal: spacing.lg},
  button: {
    justifyContent: 'flex-end',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
