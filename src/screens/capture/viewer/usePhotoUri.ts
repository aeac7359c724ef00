import {useCallback, useEffect, useState} from 'react';
import {downloadPhoto} from '../../../network/attachmentsApi';
import {useAppDispatch} from '../../../shared/redux/hooks';

/** Downloads the photo `mediaKey`, and holds it in memory only while the caller is mounted. */
export const usePhotoUri = (mediaKey: string) => {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{uri?: string; error?: unknown}>({});

  const loadPhoto = useCallback(async () => {
    try {
      setResult({uri: await dispatch(downloadPhoto(mediaKey))});
    } catch (error) {
      setResult({error});
    }
  }, [dispatch, mediaKey]);

  useEffect(() => {
    loadPhoto();
  }, [loadPhoto]);

  return {...result, reloadPhoto: loadPhoto};
};
