export const ATTACHMENT_ERRORS = {
  photo_too_large: [413, 'The photo is larger than 10 MB.'],
  photo_too_many_pixels: [413, 'The photo has more than 50 megapixels.'],
  invalid_photo: [422, 'This file is not a complete JPEG photo.'],
  reader_busy: [429, 'Too many photos are being read. Try again in a minute.'],
} as const;
