import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import {useTranslation} from 'react-i18next';
import {MenuSheet} from '../../components/overlay/MenuSheet';
import {useOverlay} from '../../components/overlay/OverlayProvider';
import {useAppNavigation} from '../../routes/stack';
import {ROUTES} from '../../shared/utils/routes';

/** Returns the press handler of every "Add guide" button. */
export const useAddGuide = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  return () =>
    openOverlay(close => (
      <MenuSheet
        title={t('guides.add')}
        onClose={close}
        actions={[
          {
            label: t('capture.manual'),
            description: t('capture.manualHint'),
            icon: Keyboard,
            onPress: () => navigation.navigate(ROUTES.GuideEdit, {}),
          },
          {
            label: t('capture.photograph'),
            description: t('capture.photographHint'),
            icon: Camera,
            onPress: () => navigation.navigate(ROUTES.Capture),
          },
        ]}
      />
    ));
};
