import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, PixelRatio, StyleSheet, View} from 'react-native';
import {MAX_PHOTO_SIDE} from '../../../../domain/api/attachments';
import {layout} from '../../../styles/layout';
import {colors} from '../../../styles/theme';
import {ControlBar} from '../ControlBar';
import {RoundButton} from '../RoundButton';
import {useZoom} from './useZoom';
import {fitSize} from './zoom';

const ZOOM_STEP = 2;

// iOS decodes an image at its layout size, so it is laid out at full resolution and then scaled.
const IMAGE_SIDE = MAX_PHOTO_SIDE / PixelRatio.get();

interface FullSizeImageProps {
  uri: string;
  onAspectRatio: (aspectRatio: number) => void;
}

/** Memoized, so that a gesture does not pass the data URI to the native view again. */
const FullSizeImage = memo(({uri, onAspectRatio}: FullSizeImageProps) => {
  const {t} = useTranslation();
  return (
    <Image
      source={{uri}}
      accessible
      aria-label={t('photo.title')}
      resizeMode="contain"
      onLoad={({nativeEvent: {source}}) =>
        onAspectRatio(source.width / source.height)
      }
      style={styles.image}
    />
  );
});

export const ZoomablePhoto = ({uri}: {uri: string}) => {
  const {t} = useTranslation();
  const [viewport, setViewport] = useState({x: 0, y: 0, width: 0, height: 0});
  const [aspectRatio, setAspectRatio] = useState(1);
  const [rotation, setRotation] = useState(0);
  const content = fitSize(
    rotation % 180 === 0 ? aspectRatio : 1 / aspectRatio,
    viewport,
  );
  const {zoom, gestureHandlers, changeZoom, resetZoom} = useZoom(
    content,
    viewport,
  );

  const rotatePhoto = () => {
    setRotation((rotation + 90) % 360);
    resetZoom();
  };

  const transform = [
    {translateX: zoom.x},
    {translateY: zoom.y},
    {
      scale:
        (zoom.scale * Math.max(content.width, content.height)) / IMAGE_SIDE,
    },
    {rotate: `${rotation}deg`},
  ];
  return (
    <>
      <View
        {...gestureHandlers}
        onLayout={event => setViewport(event.nativeEvent.layout)}
        style={[layout.centered, styles.viewport]}>
        <View style={[styles.content, {transform}]}>
          <FullSizeImage uri={uri} onAspectRatio={setAspectRatio} />
        </View>
      </View>
      <ControlBar>
        <RoundButton
          icon={ZoomOut}
          label={t('photo.zoomOut')}
          onPress={() => changeZoom(1 / ZOOM_STEP)}
        />
        <RoundButton
          icon={RotateCw}
          label={t('photo.rotate')}
          onPress={rotatePhoto}
        />
        <RoundButton
          icon={ZoomIn}
          label={t('photo.zoomIn')}
          onPress={() => changeZoom(ZOOM_STEP)}
        />
      </ControlBar>
    </>
  );
};

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden', backgroundColor: colors.scrim},
  content: {position: 'absolute', pointerEvents: 'none'},
  image: {width: IMAGE_SIDE, height: IMAGE_SIDE},
});
