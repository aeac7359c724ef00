import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../components/Button';
import {ButtonRow} from '../../components/layout/ButtonRow';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {EmptyState} from '../../components/states/EmptyState';

interface CaptureFallbackProps {
  reason: 'denied' | 'unavailable' | 'offline';
  /** The action that can make the camera usable again. */
  action?: ButtonProps;
  onGallery?: () => unknown;
  onManual: () => void;
}

/** Explains why no photo can be taken, and offers the other ways to add a guide. */
export const CaptureFallback = ({
  reason,
  action,
  onGallery,
  onManual,
}: CaptureFallbackProps) => {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('capture.title')}
      footer={
        <ButtonRow>
          <Button
            variant={onGallery ? 'secondary' : 'primary'}
            icon={Keyboard}
            label={t('capture.manual')}
            onPress={onManual}
          />
          {onGallery && (
            <Button
              icon={Images}
              label={t('capture.gallery')}
              onPress={onGallery}
            />
          )}
        </ButtonRow>
      }>
      <ScrollContent>
        <EmptyState
          icon={reason === 'offline' ? WifiOff : CameraOff}
          tone="neutral"
          title={t(`capture.${reason}.title`)}
          message={t(`capture.${reason}.message`)}
          action={action && {variant: 'secondary', ...action}}
        />
      </ScrollContent>
    </Screen>
  );
};
