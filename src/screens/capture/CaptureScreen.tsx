import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/overlay/useConfirm';
import {useAppNavigation} from '../../routes/stack';
import {useIsOffline} from '../../shared/hooks/useIsOffline';
import {useServices} from '../../shared/services';
import {ROUTES} from '../../shared/utils/routes';
import {CameraView} from './CameraView';
import {CaptureFallback} from './CaptureFallback';
import {DarkScreen} from './DarkScreen';
import type {GuidePhoto} from './guidePhoto';
import {ReadingView} from './ReadingView';
import {useCameraStatus} from './useCameraStatus';

export const CaptureScreen = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const {photos, openSettings} = useServices();
  const isOffline = useIsOffline();
  const [cameraStatus, setCameraStatus] = useCameraStatus();
  const [photoUri, setPhotoUri] = useState<string>();

  // The file shows patient data, so it is deleted as soon as this screen is done with it.
  useEffect(() => {
    if (photoUri) {
      return () => {
        photos.deletePhoto(photoUri);
      };
    }
  }, [photos, photoUri]);

  /** Returns to the form that opened this screen or, without one, replaces this screen with a new form. */
  const openForm = (params: {photo?: GuidePhoto}) =>
    navigation.popTo(ROUTES.GuideEdit, params, {merge: true});

  const pickPhoto = async () => {
    const result = await photos.pickPhoto();
    if (result.status === 'picked') {
      setPhotoUri(result.uri);
    } else if (result.status === 'denied') {
      const isConfirmed = await confirm({
        title: t('capture.galleryDenied.title'),
        message: t('capture.galleryDenied.message'),
        confirmLabel: t('capture.openSettings'),
      });
      if (isConfirmed) {
        await openSettings();
      }
    }
  };

  if (photoUri) {
    return (
      <ReadingView
        key={photoUri}
        uri={photoUri}
        onDone={photo => openForm({photo})}
        onCancel={() => setPhotoUri(undefined)}
      />
    );
  }

  const handlers = {onGallery: pickPhoto, onManual: () => openForm({})};
  if (isOffline) {
    return <CaptureFallback reason="offline" onManual={handlers.onManual} />;
  }
  switch (cameraStatus) {
    case 'pending':
      return <DarkScreen title={t('capture.title')} />;
    case 'granted':
      return (
        <CameraView
          {...handlers}
          onPhoto={setPhotoUri}
          onError={() => setCameraStatus('unavailable')}
        />
      );
    case 'denied':
      return (
        <CaptureFallback
          {...handlers}
          reason="denied"
          action={{label: t('capture.openSettings'), onPress: openSettings}}
        />
      );
    case 'unavailable':
      return (
        <CaptureFallback
          {...handlers}
          reason="unavailable"
          action={{
            label: t('common.retry'),
            onPress: () => setCameraStatus('granted'),
          }}
        />
      );
  }
};
