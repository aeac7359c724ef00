import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {ButtonRow} from '../../components/layout/ButtonRow';
import {useErrorMessage} from '../../shared/hooks/useErrorMessage';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';
import {DarkScreen} from './DarkScreen';
import type {GuidePhoto} from './guidePhoto';
import {usePhotoReading} from './usePhotoReading';

interface ReadingViewProps {
  uri: string;
  onDone: (photo: GuidePhoto) => void;
  onCancel: () => void;
}

export const ReadingView = ({uri, onDone, onCancel}: ReadingViewProps) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {state, retryUpload} = usePhotoReading(uri, onDone);
  const hasFailed = state.step === 'uploadFailed';

  return (
    <DarkScreen title={t('capture.title')}>
      <View style={[layout.fill, layout.column, styles.content]}>
        <Image
          source={{uri}}
          aria-label={t('photo.title')}
          resizeMode="contain"
          style={layout.fill}
        />
        <Card style={styles.card}>
          <View
            role="status"
            aria-live="polite"
            style={[layout.row, layout.stack]}>
            {hasFailed ? (
              <IconBadge icon={CircleAlert} tone="danger" />
            ) : (
              <ActivityIndicator
                aria-hidden
                size="large"
                color={colors.action}
              />
            )}
            <View style={layout.fill}>
              <AppText variant="subheading">
                {t(`capture.${state.step}`)}
              </AppText>
              <AppText color={colors.textSecondary}>
                {hasFailed
                  ? getErrorMessage(state.error)
                  : t('capture.waitHint')}
              </AppText>
            </View>
          </View>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={onCancel}
            />
            {hasFailed && (
              <Button label={t('common.retry')} onPress={retryUpload} />
            )}
          </ButtonRow>
        </Card>
      </View>
    </DarkScreen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.lg},
  card: {gap: spacing.lg},
});
