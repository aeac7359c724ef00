import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/overlay/Sheet';
import {useServices} from '../../../shared/services';
import {colors, radii, spacing} from '../../../styles/theme';
import {useDisputeText, type DisputeContext} from './useDisputeText';

export const DisputeTextSheet = ({
  onClose,
  ...context
}: DisputeContext & {onClose: () => void}) => {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const text = useDisputeText(context);
  return (
    <Sheet
      title={t('disputes.textTitle')}
      subtitle={t('disputes.textHint')}
      onClose={onClose}
      footer={
        <Button
          icon={Share2}
          label={t('disputes.share')}
          onPress={() => sharing.shareText(text)}
        />
      }>
      <View style={styles.preview}>
        <AppText selectable>{text}</AppText>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  preview: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
