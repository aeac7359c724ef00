import {randomUUID} from 'node:crypto';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {MAX_PHOTO_BYTES} from '../../domain/api/attachments';
import {AppError} from '../../domain/errors';
import {purgeUnusedPhotos} from '../../server/src/attachments/purgePhotos';
import {createClinic} from '../support/clinic';
import {setUpServer} from '../support/jestServer';
import {createBlankImage, uploadPhoto} from '../support/photos';

const guideReader = {readPhoto: jest.fn(), close: async () => {}};
const server = setUpServer({overrides: {guideReader}});

let clinic;
let jpeg;
beforeEach(async () => {
  guideReader.readPhoto.mockReset();
  clinic = await createClinic(server);
  jpeg = await createBlankImage().jpeg().toBuffer();
});

const uploadFile = (bytes = jpeg, fields?) =>
  uploadPhoto(server, clinic.api, bytes, fields);
const fetchMedia = ({mediaKey}, headers = clinic.api.headers) =>
  fetch(`${server.url}/media/${mediaKey}`, {headers});
const readStoredMetadata = async image => {
  const response = await fetchMedia(
    await uploadFile(await image.jpeg().toBuffer()),
  );
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
};
const listStoredFiles = () =>
  readdirSync(
    path.join(server.dependencies.mediaDirectory, clinic.organization.id),
  );
const extractPhoto = ({id}, api = clinic.api) =>
  api.post(`/attachments/${id}/extract`);

describe('upload', () => {
  test('location data is removed', async () => {
    const image = createBlankImage().withExif({
      IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1'},
    });
    expect((await readStoredMetadata(image)).exif).toBeUndefined();
  });

  test('a photo is stored upright and at most 1,600 px long', async () => {
    const image = createBlankImage(3200, 800).withMetadata({orientation: 6});
    expect(await readStoredMetadata(image)).toMatchObject({
      format: 'jpeg',
      width: 400,
      height: 1600,
    });
  });

  test('a repeated id stores one photo', async () => {
    const id = randomUUID();
    const attachment = await uploadFile(jpeg, {id});
    expect(await uploadFile(jpeg, {id})).toEqual(attachment);
    expect(listStoredFiles()).toEqual([`${attachment.mediaKey}.jpg`]);
  });

  test.each([
    ['a PNG', () => createBlankImage().png().toBuffer()],
    ['an empty file', () => Buffer.alloc(0)],
    ['a truncated JPEG', () => jpeg.subarray(0, -10)],
  ])('%s is refused', async (_name, createFile) => {
    await expect(uploadFile(await createFile())).rejects.toMatchObject({
      status: 422,
      code: 'invalid_photo',
    });
  });

  test('a file of exactly 10 MB is accepted', async () => {
    expect(
      await uploadFile(Buffer.concat([jpeg], MAX_PHOTO_BYTES)),
    ).toHaveProperty('mediaKey');
  });

  test('a file over 10 MB is refused', async () => {
    await expect(
      uploadFile(Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1)),
    ).rejects.toMatchObject({status: 413, code: 'photo_too_large'});
  });

  test('a JPEG whose header declares over 50 megapixels is refused', async () => {
    const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(8000, frameOffset + 5);
    jpeg.writeUInt16BE(8000, frameOffset + 7);
    await expect(uploadFile()).rejects.toMatchObject({
      status: 413,
      code: 'photo_too_many_pixels',
    });
  });

  test('a request without a file names the missing field', async () => {
    await expect(clinic.api.post('/attachments', {})).rejects.toMatchObject({
      fields: {file: {code: 'required'}},
    });
  });
});

describe('access', () => {
  test('a photo is not served without a session', async () => {
    expect((await fetchMedia(await uploadFile(), {})).status).toBe(401);
  });

  test('a photo is not served to another organization', async () => {
    const {api} = await createClinic(server);
    expect((await fetchMedia(await uploadFile(), api.headers)).status).toBe(
      404,
    );
  });

  test('a photo is not extracted for another organization', async () => {
    const {api} = await createClinic(server);
    await expect(extractPhoto(await uploadFile(), api)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('extraction', () => {
  const READING = {
    fields: {payerName: 'VITALIS SAUDE', doctorRegistry: '104233'},
    confidence: {payerName: 0.95, doctorRegistry: 0.95},
  };

  test('the agreement and the doctor are recognized', async () => {
    guideReader.readPhoto.mockResolvedValue(READING);
    expect(await extractPhoto(await uploadFile())).toMatchObject({
      status: 'done',
      fields: {agreementId: clinic.agreement.id, doctorId: clinic.doctor.id},
    });
  });

  test('an inactive doctor is not recognized', async () => {
    guideReader.readPhoto.mockResolvedValue(READING);
    await clinic.api.patch(`/doctors/${clinic.doctor.id}`, {active: false});
    const {fields} = await extractPhoto(await uploadFile());
    expect(fields.doctorId).toBeUndefined();
  });

  test('a photo is read only once', async () => {
    guideReader.readPhoto.mockResolvedValue(READING);
    const attachment = await uploadFile();
    const extraction = await extractPhoto(attachment);
    expect(await extractPhoto(attachment)).toEqual(extraction);
    expect(guideReader.readPhoto).toHaveBeenCalledTimes(1);
  });

  test('a reader failure keeps the photo', async () => {
    guideReader.readPhoto.mockRejectedValue(new Error('crash'));
    const attachment = await uploadFile();
    expect(await extractPhoto(attachment)).toEqual({
      status: 'failed',
      fields: {},
      confidence: {},
    });
    expect((await fetchMedia(attachment)).status).toBe(200);
  });

  test('a full queue answers 429', async () => {
    guideReader.readPhoto.mockRejectedValue(new AppError('reader_busy'));
    await expect(extractPhoto(await uploadFile())).rejects.toMatchObject({
      status: 429,
    });
  });
});

describe('purge', () => {
  const purgeAt = time => {
    server.setTime(time);
    return purgeUnusedPhotos(server.dependencies);
  };

  test('an unused photo is kept for 30 days', async () => {
    await uploadFile();
    await purgeAt('2026-11-14T14:59:00.000Z');
    expect(listStoredFiles()).toHaveLength(1);
  });

  test('an unused photo is deleted after 30 days', async () => {
    await uploadFile();
    await purgeAt('2026-11-14T15:01:00.000Z');
    expect(listStoredFiles()).toEqual([]);
  });

  test('a photo that a guide uses is kept', async () => {
    await clinic.createDraft({attachmentId: (await uploadFile()).id});
    await purgeAt('2030-01-01T00:00:00.000Z');
    expect(listStoredFiles()).toHaveLength(1);
  });
});
