import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOffline} from '../../shared/hooks/useIsOffline';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';
import {AppText} from '../AppText';

export const OfflineBanner = () => {
  const {t} = useTranslation();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={[layout.row, styles.banner]}>
      <WifiOff size={14} color={colors.onHeader} />
      <AppText variant="captionStrong" color={colors.onHeader}>
        {t('offline.banner')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.text,
  },
});
