export const attachmentErrors = {
  photo_too_large: 'A foto tem mais de 10 MB.',
  photo_too_many_pixels: 'A foto tem mais de 50 megapixels.',
  invalid_photo: 'Este arquivo não é uma foto JPEG completa.',
  reader_busy: 'Há muitas fotos em leitura. Tente de novo em um minuto.',
};
