import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {ErrorState} from '../../../components/states/ErrorState';
import type {ScreenProps} from '../../../routes/stack';
import {layout} from '../../../styles/layout';
import {colors} from '../../../styles/theme';
import {DarkScreen} from '../DarkScreen';
import {usePhotoUri} from './usePhotoUri';
import {ZoomablePhoto} from './ZoomablePhoto';

export const PhotoScreen = ({route}: ScreenProps<'Photo'>) => {
  const {t} = useTranslation();
  const {uri, error, reloadPhoto} = usePhotoUri(route.params.mediaKey);

  const renderContent = () => {
    if (uri) {
      return <ZoomablePhoto uri={uri} />;
    }
    if (error) {
      return (
        <ScrollContent>
          <ErrorState error={error} onRetry={reloadPhoto} />
        </ScrollContent>
      );
    }
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.onHeader}
        style={layout.fill}
      />
    );
  };
  return <DarkScreen title={t('photo.title')}>{renderContent()}</DarkScreen>;
};
