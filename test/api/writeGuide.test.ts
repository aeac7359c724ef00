import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {NETWORK_ERROR} from '../../src/network/apiError';
import {writeGuide} from '../../src/network/writeGuide';
import {createClinic, DEFAULT_ITEMS} from '../support/clinic';
import {setUpServer} from '../support/jestServer';

const server = setUpServer();
let clinic;
beforeAll(async () => {
  clinic = await createClinic(server);
});

/** An HttpClient on the real server. Each request consumes one of `faults`. */
const createFaultyClient = (faults = []): any => ({
  sendRequest: async ({method = 'GET', url, data}) => {
    const fault = faults.shift();
    if (fault === 'lostRequest') {
      throw NETWORK_ERROR;
    }
    const [outcome]: any = await Promise.allSettled([
      clinic.api[method.toLowerCase()](url, data),
    ]);
    if (fault === 'lostResponse') {
      throw NETWORK_ERROR;
    }
    return (
      outcome.value ??
      Promise.reject({
        code: outcome.reason.code,
        message: outcome.reason.message,
      })
    );
  },
});

const buildWrite = overrides => ({
  guideId: randomUUID(),
  organizationId: clinic.organization.id,
  base: null,
  earlierFields: [],
  ...overrides,
});

const editArbitrary = fc.record({
  patientName: fc.constantFrom('Ana Lima', ' André Lima '),
  unitPrice: fc.constantFrom('100', '100.00', '99.5'),
  faults: fc.array(fc.constantFrom('none', 'lostRequest', 'lostResponse'), {
    maxLength: 3,
  }),
});

test('the last edit reaches the server, whichever requests and responses were lost', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(editArbitrary, {minLength: 1, maxLength: 4}),
      async (isNew, edits) => {
        const baseFields = clinic.buildGuide();
        const write = buildWrite({
          base: isNew ? null : {version: 1, fields: baseFields},
        });
        if (!isNew) {
          await clinic.api.post('/guides', {...baseFields, id: write.guideId});
        }
        for (const {patientName, unitPrice, faults} of edits) {
          write.fields = {
            ...baseFields,
            patientName,
            items: [{...DEFAULT_ITEMS[1], unitPrice}],
          };
          await Promise.allSettled([
            writeGuide(createFaultyClient([...faults]), write),
          ]);
          write.earlierFields.push(write.fields);
        }

        expect(await writeGuide(createFaultyClient(), write)).toMatchObject({
          patientName: edits.at(-1).patientName.trim(),
          billedTotal: Number(edits.at(-1).unitPrice).toFixed(2),
        });
      },
    ),
    {numRuns: 60},
  );
});

test('a repeat does not overwrite another user’s change', async () => {
  const firstFields = clinic.buildGuide();
  const guide = await clinic.api.post('/guides', firstFields);
  await clinic.editGuide(guide, {patientCard: '0064'});
  const write = buildWrite({
    guideId: guide.id,
    fields: {...firstFields, patientName: 'Ana Lima'},
    earlierFields: [firstFields],
  });

  await expect(writeGuide(createFaultyClient(), write)).rejects.toMatchObject({
    code: 'stale_version',
  });
});
