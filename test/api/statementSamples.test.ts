import {createClinic} from '../support/clinic';
import {setUpServer} from '../support/jestServer';
import {
  createSampleGuides,
  listLines,
  readFixture,
  STATEMENT_SAMPLES,
  uploadStatement,
} from '../support/statements';

const server = setUpServer();
/** How the samples name a line that has no guide. */
const UNKNOWN_GUIDE = '999001';
const BATCH_DATE = '2026-10-14';

const runSample = async ({file, encoding, columnMap}) => {
  const clinic = await createClinic(server);
  const guides = await createSampleGuides(clinic);
  const upload = await uploadStatement(clinic, readFixture(file), {encoding});
  await clinic.api.post(`/imports/${upload.id}/run`, {
    columnMap,
    paidOn: BATCH_DATE,
  });
  return {clinic, guides, upload, lines: await listLines(clinic, upload)};
};

describe.each<any>(STATEMENT_SAMPLES.cases.filter(sample => sample.lines))(
  '$file: $shows',
  sample => {
    let result;
    beforeAll(async () => {
      result = await runSample(sample);
    });

    test('has its columns guessed', () => {
      const {decimalMark} = sample.columnMap;
      expect({...result.upload.columnMap, decimalMark}).toMatchObject(
        sample.columnMap,
      );
    });

    test('gives the expected lines', () => {
      const getNumber = line =>
        result.guides.find(guide => guide.id === line.matchGuideId)?.number ??
        UNKNOWN_GUIDE;
      expect(
        result.lines.map(line => [
          getNumber(line),
          line.paidAmount,
          line.rejectedAmount,
          line.result,
          line.hold,
        ]),
      ).toEqual(sample.lines);
    });

    if (sample.reasons) {
      test('gives the expected reasons', () => {
        expect(
          result.lines.filter(line => line.result === 'rejected'),
        ).toMatchObject(sample.reasons);
      });
    }

    test('posts its balance on the payment date', async () => {
      const {api} = result.clinic;
      const paidOn = sample.paidOn ?? BATCH_DATE;
      const {balance} = await api.post(`/imports/${result.upload.id}/apply`);
      const {total} = await api.get('/payments', {from: paidOn, to: paidOn});
      expect(total.amount).toBe(balance.posted);
    });
  },
);

test.each<any>(STATEMENT_SAMPLES.cases.filter(sample => sample.error))(
  '$file is refused: $shows',
  async sample => {
    const error = await runSample(sample).catch(refusal => refusal);
    for (const words of sample.error) {
      expect(error.message).toContain(words);
    }
  },
);
