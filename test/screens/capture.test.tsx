import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {AppError} from '../../domain/errors';
import {buildPage} from '../support/fakeApi';
import {
  ATTACHMENT,
  CAMERA_PHOTO_URI,
  createFakeServices,
} from '../support/fakeServices';
import {pressButton, renderSignedInApp} from '../support/renderApp';

const EXTRACT_ROUTE = `POST /attachments/${ATTACHMENT.id}/extract`;
const READ_FAILED_MESSAGE = 'Could not read; fill in manually';
const LOW_CONFIDENCE_MESSAGE = 'Hard to read. Compare with the photo.';

const AGREEMENT = {
  id: '01900000-0000-7000-8000-000000000001',
  payerName: 'Vitalis Saúde',
  paymentTermDays: 30,
  active: true,
};
const DOCTOR = {
  id: '01900000-0000-7000-8000-000000000002',
  name: 'Helena Matos',
  active: true,
};
const ITEM = {
  procedureCode: '10101012',
  description: 'Office visit',
  quantity: 1,
  unitPrice: '180.00',
};
const FIELDS = {
  number: '204872',
  agreementId: AGREEMENT.id,
  doctorId: DOCTOR.id,
  patientName: 'André Figueiredo',
  patientCard: '0064881204530017',
  serviceDate: '2025-10-24',
  items: [ITEM],
};
const FULL_CONFIDENCE = Object.fromEntries(
  [
    ...Object.keys(FIELDS),
    ...Object.keys(ITEM).map(name => `items.0.${name}`),
  ].map(path => [path, 1]),
);

const succeedWith =
  ({fields = {}, confidence = {}} = {}) =>
  () => ({
    status: 'done',
    fields: {...FIELDS, ...fields},
    confidence: {...FULL_CONFIDENCE, ...confidence},
  });
const hangRequest = () => new Promise(() => {});

const renderCaptureApp = ({
  extract = succeedWith(),
  services = createFakeServices(),
}: any = {}) =>
  renderSignedInApp({
    services,
    handlers: {
      'GET /agreements': () => buildPage([AGREEMENT]),
      'GET /doctors': () => buildPage([DOCTOR]),
      'POST /auth/refresh': () => ({
        sessionToken: 'refreshed',
        refreshToken: 'next',
      }),
      [EXTRACT_ROUTE]: extract,
    },
  });

const openCapture = async (options?) => {
  const app = await renderCaptureApp(options);
  await pressButton('Add guide');
  await pressButton(/^Photograph/);
  return app;
};

const photographGuide = async (options?) => {
  const app = await openCapture(options);
  await pressButton('Take photo');
  return app;
};

const findField = label => screen.findByLabelText(label);
const typeInField = async (label, text) => {
  const field = await findField(label);
  await act(async () => fireEvent.changeText(field, text));
};

describe('a successful extraction', () => {
  test('is saved with its photo', async () => {
    const {requests} = await photographGuide();
    await pressButton('Save draft');
    expect(
      requests.find(({route}) => route === 'POST /guides').body,
    ).toMatchObject({
      ...FIELDS,
      attachmentId: ATTACHMENT.id,
      source: 'photo',
    });
  });

  test('highlights a low-confidence field until it is edited', async () => {
    await photographGuide({
      extract: succeedWith({confidence: {patientCard: 0.79, number: 0.8}}),
    });
    await screen.findByText('Read from your photo. Check 1 field.');
    expect(screen.getByHintText(LOW_CONFIDENCE_MESSAGE)).toHaveDisplayValue(
      FIELDS.patientCard,
    );

    await typeInField('Patient card number', '0064881204530011');
    expect(screen.queryByText(LOW_CONFIDENCE_MESSAGE)).toBeNull();
  });

  test('highlights a low-confidence item until it is reviewed', async () => {
    await photographGuide({
      extract: succeedWith({confidence: {'items.0.unitPrice': 0.5}}),
    });
    await screen.findByText(LOW_CONFIDENCE_MESSAGE);
    await pressButton(/Office visit/);
    expect(screen.getByHintText(LOW_CONFIDENCE_MESSAGE)).toHaveDisplayValue(
      '180.00',
    );

    await pressButton('Done');
    expect(
      await screen.findByText('Read from your photo. Review it before saving.'),
    ).toBeOnTheScreen();
  });

  test('leaves an unread service date empty', async () => {
    await photographGuide({
      extract: succeedWith({fields: {serviceDate: undefined}}),
    });
    expect(await findField('Service date: Choose')).toBeOnTheScreen();
  });

  test('does not save an item whose quantity was not read', async () => {
    const {requests} = await photographGuide({
      extract: succeedWith({fields: {items: [{...ITEM, quantity: undefined}]}}),
    });
    await screen.findByText('Partly read. Tap to complete it.');
    await pressButton('Save draft');
    expect(screen.getByText(/^Quantity: /)).toBeOnTheScreen();
    expect(requests.map(({route}) => route)).not.toContain('POST /guides');
  });

  test('shows the printed name of an unrecognized doctor', async () => {
    await photographGuide({
      extract: succeedWith({
        fields: {doctorId: undefined, doctorName: 'Caio Prado'},
      }),
    });
    expect(
      await screen.findByText('On the photo: Caio Prado'),
    ).toBeOnTheScreen();
  });

  test('never overwrites a typed value', async () => {
    await renderCaptureApp();
    await pressButton('Add guide');
    await pressButton(/^Manual/);
    await typeInField('Guide number', '777');
    await pressButton('Fill in from a photo');
    await pressButton('Take photo');
    expect(await findField('Patient name')).toHaveDisplayValue(
      FIELDS.patientName,
    );
    expect(await findField('Guide number')).toHaveDisplayValue('777');
  });

  test('replaces the unedited values of an earlier photo', async () => {
    const extract = jest
      .fn(
        succeedWith({
          fields: {
            patientCard: undefined,
            items: [{...ITEM, description: 'Ultrasound'}],
          },
        }),
      )
      .mockImplementationOnce(succeedWith());
    await photographGuide({extract});
    await pressButton('Fill in from a photo');
    await pressButton('Take photo');
    expect(await screen.findByText('Ultrasound')).toBeOnTheScreen();
    expect(await findField('Patient card number')).toHaveDisplayValue('');
  });
});

describe('a failed extraction', () => {
  test.each([
    [
      'a photo that is no guide',
      () => ({status: 'failed', fields: {}, confidence: {}}),
    ],
    ['a 500', () => Promise.reject(new AppError('internal'))],
    ['a 409', () => Promise.reject(new AppError('stale_version'))],
  ])('opens an empty form with the photo after %s', async (_case, extract) => {
    await photographGuide({extract});
    await screen.findByText(READ_FAILED_MESSAGE);
    expect(await findField('Guide number')).toHaveDisplayValue('');
    expect(screen.getByRole('button', {name: 'View photo'})).toBeOnTheScreen();
  });

  test('is reported when the request hangs for 30 seconds', async () => {
    await photographGuide({extract: hangRequest});
    await act(() => jest.advanceTimersByTimeAsync(29_000));
    expect(screen.getByText('Reading the guide…')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText(READ_FAILED_MESSAGE)).toBeOnTheScreen();
  });
});

test('cancelling the spinner returns to the camera and opens no form', async () => {
  await photographGuide({extract: hangRequest});
  await pressButton('Cancel');
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
});

test('the temporary photo is deleted after the upload', async () => {
  const {services} = await photographGuide();
  await findField('Guide number');
  expect(services.photos.deletePhoto).toHaveBeenCalledWith(CAMERA_PHOTO_URI);
});

test('a failed upload keeps the photo for a retry', async () => {
  const services = createFakeServices();
  services.photos.uploadPhoto.mockRejectedValueOnce(
    new Error('Connection reset'),
  );
  await photographGuide({services});
  await screen.findByText('The photo was not sent');
  expect(services.photos.deletePhoto).not.toHaveBeenCalled();

  await pressButton('Retry');
  expect(await findField('Guide number')).toHaveDisplayValue(FIELDS.number);
});

test('an upload with an expired session is repeated with a refreshed token', async () => {
  const services = createFakeServices();
  services.photos.uploadPhoto.mockResolvedValueOnce({
    error: new AppError('unauthenticated').body,
  });
  await photographGuide({services});
  await findField('Guide number');
  expect(
    services.photos.uploadPhoto.mock.lastCall[0].headers.Authorization,
  ).toBe('Bearer refreshed');
});

test('the camera starts when access is granted in the system settings', async () => {
  const services = createFakeServices();
  services.camera.requestPermission.mockResolvedValue(false);
  await openCapture({services});
  await pressButton('Open settings');
  expect(services.openSettings).toHaveBeenCalled();

  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  await act(() => handleAppStateChange('active'));
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
});

test('a denied gallery is explained', async () => {
  const services = createFakeServices();
  services.photos.pickPhoto.mockResolvedValue({status: 'denied'});
  await openCapture({services});
  await pressButton('Gallery');
  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
});

test('offline, Capture offers only Manual', async () => {
  const listeners = [];
  const subscribe = listener => {
    listeners.push(listener);
    return () => {};
  };
  await openCapture({
    services: createFakeServices({connectivity: {subscribe}}),
  });
  await act(async () => listeners.forEach(listener => listener(false)));
  expect(
    await screen.findByText('Reading a photo needs a connection'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Gallery'})).toBeNull();
});
