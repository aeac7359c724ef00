import {createClinic} from '../support/clinic';
import {OCTOBER, setUpServer} from '../support/jestServer';
import {
  createSampleGuides,
  readFixture,
  runStatement,
  STATEMENT_SAMPLES,
  uploadStatement,
} from '../support/statements';

const server = setUpServer();

describe.each(STATEMENT_SAMPLES.cases.slice(0, 2))(
  '$file',
  ({file, encoding, lines}) => {
    let clinic;
    let batch;
    beforeEach(async () => {
      clinic = await createClinic(server);
      await createSampleGuides(clinic);
      batch = await runStatement(clinic, readFixture(file), {encoding});
    });

    test('gives the expected lines', async () => {
      const {items} = await clinic.api.get(`/imports/${batch.id}/lines`);
      expect(
        items.map(line => [
          line.guideNumber,
          line.paidAmount,
          line.rejectedAmount,
          line.result,
          line.hold,
        ]),
      ).toEqual(lines);
    });

    test('moves the dashboard by its lines that are not held', async () => {
      await clinic.api.post(`/imports/${batch.id}/apply`);
      expect(await clinic.api.get('/dashboard', OCTOBER)).toMatchObject({
        received: '1690.56',
        rejected: '80.00',
      });
    });

    test('applies only once', async () => {
      await clinic.api.post(`/imports/${batch.id}/apply`);
      await expect(
        clinic.api.post(`/imports/${batch.id}/apply`),
      ).rejects.toMatchObject({status: 409});
    });

    test('is refused under another name once applied', async () => {
      await clinic.api.post(`/imports/${batch.id}/apply`);
      await expect(
        uploadStatement(clinic, readFixture(file), {fileName: 'copy.csv'}),
      ).rejects.toMatchObject({code: 'file_already_applied'});
    });
  },
);
