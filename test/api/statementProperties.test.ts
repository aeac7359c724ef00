import fc from 'fast-check';
import {sumBy, toCents, toMoney} from '../../domain/money';
import {createClinic} from '../support/clinic';
import {OCTOBER, setUpServer} from '../support/jestServer';
import {applyStatement} from '../support/statements';

const server = setUpServer();
const RUN_COUNT = 20;

/** Each gives a submitted 250.00 guide the history that it has before the statement. */
const HISTORIES = [
  (_, guide) => guide,
  (clinic, guide) => clinic.recordPayment(guide, '50.00'),
  (clinic, guide) => clinic.addRejection(guide, '80.00'),
  async (clinic, guide) =>
    clinic.closeDispute(
      await clinic.fileDispute(
        await clinic.addRejection(guide, '80.00'),
        '80.00',
      ),
      'won',
      '50.00',
    ),
];

const ACTIONS_BY_KIND = {
  notFound: 'ignore',
  reversal: 'postPaymentOnly',
  duplicate: 'post',
  overCap: 'postPaymentOnly',
  overpaid: 'post',
  short: 'rejectRest',
};

const amountArbitrary = fc
  .oneof(
    fc.constant(0),
    fc.constantFrom(-5000, 5000, 8000, 17_000, 24_999, 25_001),
    fc.integer({min: 1, max: 15_000}),
  )
  .map(toMoney);
const rowArbitrary = fc
  .tuple(
    fc.integer({min: 1001, max: 1001 + HISTORIES.length}),
    fc.constantFrom('10101012', '40101010', '99999999'),
    amountArbitrary,
    amountArbitrary,
  )
  .map(cells => cells.join(';'));

const readTotals = async ({api}) => {
  const {items} = await api.get('/guides');
  return {
    figures: await api.get('/dashboard', OCTOBER),
    byProcedure: await api.get('/reports/by-procedure', OCTOBER),
    guides: items.map(guide => [
      guide.status,
      guide.receivedTotal,
      guide.rejectedTotal,
      guide.recoveredTotal,
      guide.openTotal,
    ]),
  };
};

/** Applies a random statement, makes a random number of decisions on it and calls `assertion`. */
const assertForAnyBatch = assertion =>
  fc.assert(
    fc.asyncProperty(
      fc.array(rowArbitrary, {minLength: 3, maxLength: 9}),
      fc.nat(6),
      async (rows, decisionCount) => {
        const clinic = await createClinic(server);
        for (const addHistory of HISTORIES) {
          await addHistory(clinic, await clinic.createSubmittedGuide());
        }
        const totalsBefore = await readTotals(clinic);
        let batch = await applyStatement(
          clinic,
          ['Guide;Procedure;Paid;Rejected', ...rows].join('\n'),
        );
        for (
          let index = 0;
          index < decisionCount && batch.undecided.length > 0;
          index++
        ) {
          const [{kind}] = batch.undecided;
          batch = await clinic.api.post(`/imports/${batch.id}/decisions`, {
            kind,
            action: ACTIONS_BY_KIND[kind],
          });
        }
        await assertion({clinic, batch, totalsBefore});
      },
    ),
    {numRuns: RUN_COUNT},
  );

test('Apply then Undo restores every total', () =>
  assertForAnyBatch(async ({clinic, batch, totalsBefore}) => {
    await clinic.api.post(`/imports/${batch.id}/undo`);
    expect(await readTotals(clinic)).toEqual(totalsBefore);
  }));

test('the file’s paid total is the rise in Received, plus held, plus ignored', () =>
  assertForAnyBatch(
    async ({clinic, batch: {balance, totals}, totalsBefore}) => {
      const {figures} = await readTotals(clinic);
      const posted =
        toCents(figures.received) - toCents(totalsBefore.figures.received);
      expect(
        toMoney(posted + sumBy([balance.held, balance.ignored], toCents)),
      ).toBe(totals.paid);
    },
  ));
