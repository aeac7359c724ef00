import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../shared/services';

type CameraStatus = 'pending' | 'granted' | 'denied' | 'unavailable';

/** Requests camera access once, and checks it again whenever the app returns from the system settings. */
export const useCameraStatus = () => {
  const {camera} = useServices();
  const [status, setStatus] = useState<CameraStatus>('pending');

  useEffect(() => {
    camera.requestPermission().then(
      isGranted => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('unavailable'),
    );
    const subscription = AppState.addEventListener('change', async state => {
      if (state === 'active' && (await camera.hasPermission())) {
        setStatus('granted');
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return [status, setStatus] as const;
};
