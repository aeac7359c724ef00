import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
  type Photo,
} from 'react-native-vision-camera';
import {MAX_PHOTO_SIDE, PHOTO_JPEG_QUALITY} from '../../domain/api/attachments';
import type {
  CameraService,
  ViewfinderProps,
} from '../shared/services/camera.service';
import {limitSize} from '../shared/utils/size';
import {toFileUri} from './fileUri';

/** Writes `photo` upright and resized to a temporary JPEG, and releases its native memory. */
const saveResizedPhoto = async (photo: Photo): Promise<string> => {
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  const {width, height} = limitSize(image, MAX_PHOTO_SIDE);
  const resizedImage = await image.resizeAsync(width, height);
  try {
    return toFileUri(
      await resizedImage.saveToTemporaryFileAsync(
        'jpg',
        PHOTO_JPEG_QUALITY * 100,
      ),
    );
  } finally {
    // On Android the two share a bitmap when the size is unchanged, so neither is disposed earlier.
    resizedImage.dispose();
    image.dispose();
  }
};

const Viewfinder = ({ref, isTorchOn, onReady, onError}: ViewfinderProps) => {
  const [device, setDevice] = useState<CameraDevice>();
  const [isStarted, setIsStarted] = useState(false);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      rearCamera => (rearCamera ? setDevice(rearCamera) : reportError()),
      () => reportError(),
    );
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: async () =>
      saveResizedPhoto(await photoOutput.capturePhoto({}, {})),
  }));

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      isActive
      device={device}
      outputs={[photoOutput]}
      // Android rejects any torch mode, even "off", without a torch or before the session starts.
      torchMode={device.hasTorch && isStarted ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onPreviewStarted={() => {
        setIsStarted(true);
        onReady({hasTorch: device.hasTorch});
      }}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export const cameraService: CameraService = {
  hasPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: async () =>
    (await cameraService.hasPermission()) ||
    VisionCamera.requestCameraPermission(),
  Viewfinder,
};
