import {useEffect, useEffectEvent, useState} from 'react';
import type {Extraction} from '../../../domain/api/attachments';
import {
  extractAttachment,
  uploadAttachment,
} from '../../network/attachmentsApi';
import {useAppDispatch} from '../../shared/redux/hooks';
import type {GuidePhoto} from './guidePhoto';

const FAILED_EXTRACTION: Extraction = {
  status: 'failed',
  fields: {},
  confidence: {},
};

type ReadingState =
  {step: 'uploading' | 'extracting'} | {step: 'uploadFailed'; error: unknown};

/**
 * Uploads the photo `uri` and extracts its fields. Unmounting aborts both requests. A failed upload
 * can be retried; a failed extraction still calls `onDone`, so that the photo stays attached.
 */
export const usePhotoReading = (
  uri: string,
  onDone: (photo: GuidePhoto) => void,
) => {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ReadingState>({step: 'uploading'});
  const [retryCount, setRetryCount] = useState(0);

  const readPhoto = useEffectEvent(async (signal: AbortSignal) => {
    setState({step: 'uploading'});
    const attachment = await dispatch(uploadAttachment(uri, signal));
    setState({step: 'extracting'});
    const extraction = await dispatch(
      extractAttachment(attachment.id, signal),
    ).catch(() => FAILED_EXTRACTION);
    if (!signal.aborted) {
      onDone({attachment, extraction});
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    readPhoto(controller.signal).catch(error =>
      setState({step: 'uploadFailed', error}),
    );
    return () => controller.abort();
  }, [retryCount]);

  return {state, retryUpload: () => setRetryCount(retryCount + 1)};
};
