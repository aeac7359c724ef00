import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FocusedStatusBar} from '../../components/layout/FocusedStatusBar';
import {signInWithGoogle} from '../../shared/redux/authThunks';
import {useAppDispatch} from '../../shared/redux/hooks';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';
import {GoogleLogo} from './GoogleLogo';
import {GuiaraMark} from './GuiaraMark';

export const SignInScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SafeAreaView style={styles.screen}>
      <FocusedStatusBar barStyle="light-content" />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[layout.column, styles.content]}>
        <View style={styles.brand}>
          <GuiaraMark size={72} />
          <AppText
            variant="display"
            role="heading"
            color={colors.onHeader}
            style={styles.name}>
            {t('signIn.appName')}
          </AppText>
          <AppText color={colors.onHeaderSecondary} style={styles.tagline}>
            {t('signIn.tagline')}
          </AppText>
        </View>
        <Button
          variant="surface"
          icon={GoogleLogo}
          label={t('signIn.continueWithGoogle')}
          onPress={() => dispatch(signInWithGoogle())}
          style={styles.button}
        />
        <AppText
          variant="caption"
          align="center"
          color={colors.onHeaderSecondary}>
          {t('signIn.privacy')}
        </AppText>
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.header},
  content: {flexGrow: 1, maxWidth: 440, gap: spacing.lg, padding: spacing.xl},
  brand: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: 48,
  },
  name: {marginTop: spacing.xl, marginBottom: spacing.sm},
  tagline: {fontSize: 20, lineHeight: 28},
  button: {minHeight: 52},
});
