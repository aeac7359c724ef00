import {unlink} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker, {
  type PickerErrorCode,
} from 'react-native-image-crop-picker';
import {MAX_PHOTO_SIDE, PHOTO_JPEG_QUALITY} from '../../domain/api/attachments';
import type {PhotoService} from '../shared/services/photos.service';
import {toFilePath, toFileUri} from './fileUri';

export const photoService: PhotoService = {
  pickPhoto: async () => {
    try {
      const {path} = await ImagePicker.openPicker({
        mediaType: 'photo',
        forceJpg: true,
        compressImageMaxWidth: MAX_PHOTO_SIDE,
        compressImageMaxHeight: MAX_PHOTO_SIDE,
        compressImageQuality: PHOTO_JPEG_QUALITY,
      });
      // Android leaves a full-size copy in the picker's cache. On iOS that cache holds the result itself.
      if (Platform.OS === 'android') {
        await ImagePicker.clean();
      }
      // `path` is a file URI on Android and a plain path on iOS.
      return {status: 'picked', uri: toFileUri(toFilePath(path))};
    } catch (error) {
      switch ((error as {code?: PickerErrorCode}).code) {
        case 'E_PICKER_CANCELLED':
          return {status: 'cancelled'};
        case 'E_NO_LIBRARY_PERMISSION':
          return {status: 'denied'};
        default:
          throw error;
      }
    }
  },

  uploadPhoto: async ({url, headers, fieldName, uri, signal}) => {
    const request = BlobUtil.fetch(
      'POST',
      url,
      {...headers, 'Content-Type': 'multipart/form-data'},
      [
        {
          name: fieldName,
          filename: 'guide.jpg',
          type: 'image/jpeg',
          data: BlobUtil.wrap(toFilePath(uri)),
        },
      ],
    );
    signal.addEventListener('abort', () => request.cancel());
    return (await request).json();
  },

  deletePhoto: uri => unlink(toFilePath(uri)),
};
