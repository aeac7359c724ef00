import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import type {
  CameraService,
  ViewfinderProps,
} from '../../../src/shared/services/camera.service';
import {saveResizedPhoto} from './photos';

const openStream = () =>
  navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: 1920, height: 1440},
  });

const stopStream = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

/** A brighter preview stands in for the torch. */
const Viewfinder = ({ref, isTorchOn, onReady, onError}: ViewfinderProps) => {
  const video = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const element = video.current!;
    const pendingStream = openStream().then(
      stream => (element.srcObject = stream),
      () => reportError(),
    );
    return () => {
      pendingStream.then(stream => stream && stopStream(stream));
    };
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: () => saveResizedPhoto(video.current!),
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      data-torch={isTorchOn}
      onPlaying={() => onReady({hasTorch: true})}
    />
  );
};

export const cameraService: CameraService = {
  hasPermission: async () =>
    (await navigator.permissions.query({name: 'camera'})).state === 'granted',
  requestPermission: async () => {
    try {
      stopStream(await openStream());
      return true;
    } catch (error) {
      // The viewfinder reports every other failure, such as a missing camera.
      return (error as DOMException).name !== 'NotAllowedError';
    }
  },
  Viewfinder,
};
