import sharp from 'sharp';

/** Returns a sharp pipeline for a plain grey image. */
export const createBlankImage = (width = 64, height = 48) =>
  sharp({create: {width, height, channels: 3, background: '#ccc'}});

/** Uploads `bytes` as the client `api`. Resolves and rejects like the client's own methods. */
export const uploadPhoto = async (server, api, bytes, fields = {}) => {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.set(name, value));
  body.set('file', new Blob([bytes], {type: 'image/jpeg'}), 'guide.jpg');
  const response = await fetch(`${server.url}/attachments`, {
    method: 'POST',
    headers: api.headers,
    body,
  });
  const result = await response.json();
  if (!response.ok) {
    throw Object.assign(new Error(), result.error, {status: response.status});
  }
  return result;
};
