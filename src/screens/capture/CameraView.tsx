import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useServices} from '../../shared/services';
import type {ViewfinderHandle} from '../../shared/services/camera.service';
import {colors, spacing} from '../../styles/theme';
import {ControlBar} from './ControlBar';
import {DarkScreen} from './DarkScreen';
import {FramingGuide} from './FramingGuide';
import {RoundButton} from './RoundButton';
import {ShutterButton} from './ShutterButton';

interface CameraViewProps {
  onPhoto: (uri: string) => void;
  onError: () => void;
  onGallery: () => unknown;
  onManual: () => void;
}

export const CameraView = ({
  onPhoto,
  onError,
  onGallery,
  onManual,
}: CameraViewProps) => {
  const {t} = useTranslation();
  const {Viewfinder} = useServices().camera;
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [camera, setCamera] = useState<{hasTorch: boolean}>();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const takePhoto = async () => {
    if (viewfinder.current) {
      onPhoto(await viewfinder.current.takePhoto());
    }
  };

  return (
    <DarkScreen
      title={t('capture.title')}
      actions={
        camera?.hasTorch && (
          <IconButton
            icon={isTorchOn ? Flashlight : FlashlightOff}
            label={t(isTorchOn ? 'capture.torchOff' : 'capture.torchOn')}
            color={isTorchOn ? colors.onHeaderPositive : colors.onHeader}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }>
      <View style={styles.preview}>
        <Viewfinder
          ref={viewfinder}
          isTorchOn={isTorchOn}
          onReady={setCamera}
          onError={onError}
        />
        <FramingGuide />
      </View>
      <View style={styles.hints}>
        <AppText variant="label" align="center" color={colors.onHeader}>
          {t('capture.framingHint')}
        </AppText>
        <AppText
          variant="caption"
          align="center"
          color={colors.onHeaderSecondary}>
          {t('capture.orientationHint')}
        </AppText>
      </View>
      <ControlBar>
        <RoundButton
          icon={Images}
          label={t('capture.gallery')}
          onPress={onGallery}
        />
        <ShutterButton disabled={!camera} onPress={takePhoto} />
        <RoundButton
          icon={Keyboard}
          label={t('capture.manual')}
          onPress={onManual}
        />
      </ControlBar>
    </DarkScreen>
  );
};

const styles = StyleSheet.create({
  preview: {flex: 1, overflow: 'hidden', backgroundColor: colors.scrim},
  hints: {paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
});
