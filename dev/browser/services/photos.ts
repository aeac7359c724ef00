import {
  MAX_PHOTO_SIDE,
  PHOTO_JPEG_QUALITY,
} from '../../../domain/api/attachments';
import type {PhotoService} from '../../../src/shared/services/photos.service';
import {limitSize} from '../../../src/shared/utils/size';
import {chooseFile} from './chooseFile';

/** Resolves to the object URL of `source` as a JPEG that is resized for upload. */
export const saveResizedPhoto = async (source: ImageBitmapSource) => {
  const bitmap = await createImageBitmap(source);
  const {width, height} = limitSize(bitmap, MAX_PHOTO_SIDE);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return URL.createObjectURL(
    await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: PHOTO_JPEG_QUALITY,
    }),
  );
};

/** The file chooser stands in for the gallery. */
export const photoService: PhotoService = {
  pickPhoto: async () => {
    const file = await chooseFile('image/*');
    return file
      ? {status: 'picked', uri: await saveResizedPhoto(file)}
      : {status: 'cancelled'};
  },
  uploadPhoto: async ({url, headers, fieldName, uri, signal}) => {
    const body = new FormData();
    body.append(fieldName, await (await fetch(uri)).blob());
    return (await fetch(url, {method: 'POST', headers, body, signal})).json();
  },
  deletePhoto: async uri => URL.revokeObjectURL(uri),
};
