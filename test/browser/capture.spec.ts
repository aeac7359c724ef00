import path from 'node:path';
import {
  chooseFile,
  getButton,
  getField,
  getText,
  openClinic,
  tapButton,
} from './support/actions';
import {expect, test} from './support/fixtures';

const SAMPLE_GUIDE_PATH = path.join(__dirname, '../../dev/sampleGuide.jpg');

const openCapture = async (page, clinic) => {
  await openClinic(page, clinic);
  await tapButton(page, 'Add guide');
  await tapButton(page, /^Photograph/);
};

const stopExtraction = page =>
  page.route('**/attachments/*/extract', route => route.fulfill({status: 503}));

const attachUnreadPhoto = async (page, clinic) => {
  await stopExtraction(page);
  await openCapture(page, clinic);
  await chooseFile(page, 'Gallery', SAMPLE_GUIDE_PATH);
  await getButton(page, 'View photo').waitFor();
};

const getPhoto = page => page.getByRole('img', {name: 'Guide photo'});

/** Opens the full-screen photo and waits until it is decoded. */
const openPhoto = async page => {
  await tapButton(page, 'View photo');
  await expect(getPhoto(page)).toHaveJSProperty('naturalWidth', 1600);
};

test('acceptance 6: a denied camera is explained, with Gallery and Manual', async ({
  page,
  context,
  clinic,
}) => {
  await context.grantPermissions([]);
  await openCapture(page, clinic);

  await expect(getText(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Gallery')).toBeVisible();
  await tapButton(page, 'Manual');
  await expect(getField(page, 'Guide number')).toBeEmpty();
});

test('acceptance 7: without extraction, an empty form opens with the photo', async ({
  page,
  context,
  clinic,
}) => {
  await context.grantPermissions(['camera']);
  await stopExtraction(page);
  await openCapture(page, clinic);
  await tapButton(page, 'Take photo');

  await expect(getText(page, 'Could not read; fill in manually')).toBeVisible();
  await expect(getField(page, 'Guide number')).toBeEmpty();
  await openPhoto(page);
  await expect(getPhoto(page)).toBeVisible();
});

test('a photo goes through the real reader to a submitted guide', async ({
  page,
  clinic,
}) => {
  await openCapture(page, clinic);
  await chooseFile(page, 'Gallery', SAMPLE_GUIDE_PATH);
  await expect(getField(page, 'Guide number')).toHaveValue('20260914', {
    timeout: 40_000,
  });
  await tapButton(page, 'Submit');

  await expect(page.getByTestId('guide-heading')).toContainText('Submitted');
  await openPhoto(page);
  await expect(getPhoto(page)).toBeVisible();
  expect((await clinic.api.get('/guides')).items).toMatchObject([
    {
      agreementName: 'Vitalis Saúde',
      doctorName: 'Helena Matos',
      patientName: 'Mariana Araújo Teixeira',
      patientCard: '7731502946118254',
      serviceDate: '2026-09-14',
      billedTotal: '362.00',
      source: 'photo',
    },
  ]);
});

test('a photo that fails to load is shown after Retry', async ({
  page,
  clinic,
}) => {
  await attachUnreadPhoto(page, clinic);
  await page.route('**/media/*', route => route.abort(), {times: 1});
  await tapButton(page, 'View photo');
  await tapButton(page, 'Retry');
  await expect(getPhoto(page)).toBeVisible();
});

test('leaving a form that holds only a photo asks first', async ({
  page,
  clinic,
}) => {
  await attachUnreadPhoto(page, clinic);
  await tapButton(page, 'Back');
  await expect(getText(page, 'Discard your changes?')).toBeVisible();
});

test.describe('the full-screen photo', () => {
  test.use({hasTouch: true});

  const getPhotoWidth = async page =>
    Math.round((await getPhoto(page).boundingBox()).width);

  test.beforeEach(async ({page, clinic}) => {
    await attachUnreadPhoto(page, clinic);
    await openPhoto(page);
    await expect.poll(() => getPhotoWidth(page)).toBe(390);
  });

  test('zooms with a pinch', async ({page, context}) => {
    const session = await context.newCDPSession(page);
    const sendTouches = (type, offset) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [
          {x: 195 - offset, y: 400},
          {x: 195 + offset, y: 400},
        ],
      });
    await sendTouches('touchStart', 40);
    await sendTouches('touchMove', 80);
    await expect.poll(() => getPhotoWidth(page)).toBe(2 * 390);
  });

  test('zooms with its button', async ({page}) => {
    await tapButton(page, 'Zoom in');
    await expect.poll(() => getPhotoWidth(page)).toBe(2 * 390);
  });
});
