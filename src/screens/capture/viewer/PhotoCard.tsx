import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Touchable} from '../../../components/Touchable';
import {useAppNavigation} from '../../../routes/stack';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {ROUTES} from '../../../shared/utils/routes';
import {layout} from '../../../styles/layout';
import {colors, radii} from '../../../styles/theme';
import {usePhotoUri} from './usePhotoUri';

/** A thumbnail of a guide's photo, which opens it full-screen. */
export const PhotoCard = ({mediaKey}: {mediaKey: string}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const {uri, error, reloadPhoto} = usePhotoUri(mediaKey);
  const openPhoto = () => navigation.navigate(ROUTES.Photo, {mediaKey});

  if (error) {
    return (
      <Card
        title={t('photo.title')}
        subtitle={getErrorMessage(error)}
        action={{label: t('common.retry'), onPress: reloadPhoto}}
      />
    );
  }
  return (
    <Card
      title={t('photo.title')}
      action={{label: t('photo.view'), onPress: openPhoto}}>
      <Touchable
        aria-label={t('photo.viewPhoto')}
        onPress={openPhoto}
        style={styles.thumbnail}>
        {uri ? (
          <Image source={{uri}} style={layout.fill} />
        ) : (
          <ActivityIndicator
            aria-hidden
            color={colors.action}
            style={layout.fill}
          />
        )}
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: 2,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
