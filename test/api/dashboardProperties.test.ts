import {AGE_BUCKETS, getDueRange} from '../../domain/aging';
import {STATUS_FILTERS} from '../../domain/api/lists';
import {
  getExpectedDashboard,
  getExpectedDaysToPay,
  getExpectedFigures,
  getExpectedOpen,
  sumField,
} from '../support/expectedFigures';
import {setUpServer} from '../support/jestServer';
import {createRandomHistory} from '../support/randomHistory';

/** 30 September in São Paulo and 1 October in Tokyo. */
const MONTH_EDGE_TIME = '2026-10-01T01:30:00.000Z';

const PERIODS = [
  {from: '2026-09-01', to: '2026-09-30'},
  {from: '2026-01-01', to: '2026-12-31'},
  {from: '2026-07-31', to: '2026-09-01'},
  {from: '2026-08-02', to: '2026-08-30'},
];

const server = setUpServer({
  overrides: {getCurrentTime: () => new Date(MONTH_EDGE_TIME)},
});

describe.each([11_003, 27_644, 51_797, 83_219])('random history %i', seed => {
  let api;
  let history;
  /** One entry for each period and filter: the query, its dashboard and the guides that it covers. */
  const views = [];

  beforeAll(async () => {
    history = await createRandomHistory(server, seed);
    api = history.clinic.api;
    for (const filter of [
      {},
      {companyId: history.companyIds[1]},
      {agreementId: history.agreementIds[0]},
    ]) {
      const guides = history.guides.filter(guide =>
        Object.entries(filter).every(([field, id]) => guide[field] === id),
      );
      for (const period of PERIODS) {
        const query = {...period, ...filter};
        views.push({
          query,
          guides,
          dashboard: await api.get('/dashboard', query),
        });
      }
    }
  });

  /** Reads every page of a list, and expects both its rows and its total to sum to `amount`. */
  const expectListTotal = async (path, query, amount) => {
    const items = [];
    let page;
    do {
      page = await api.get(path, {
        ...query,
        limit: 5,
        cursor: page?.nextCursor,
      });
      items.push(...page.items);
    } while (page.nextCursor);
    expect({
      query,
      total: page.total,
      rowSum: sumField(items, 'amount'),
    }).toEqual({query, total: {count: items.length, amount}, rowSum: amount});
  };

  test('every dashboard figure equals a plain sum', () => {
    for (const {query, guides, dashboard} of views) {
      expect(dashboard).toMatchObject(
        getExpectedDashboard(guides, query, dashboard.today),
      );
      expect(dashboard.previous.received).toBe(
        getExpectedFigures(guides, dashboard.previous).received,
      );
    }
  });

  test('each agreement’s figures equal plain sums', () => {
    for (const {query, guides, dashboard} of views) {
      const selectGuides = ({agreementId}) =>
        guides.filter(guide => guide.agreementId === agreementId);
      expect(dashboard.byAgreement).toMatchObject(
        dashboard.byAgreement.map(selectGuides).map(own => ({
          ...getExpectedFigures(own, query),
          open: getExpectedOpen(own, query),
        })),
      );
      expect(dashboard.payers).toMatchObject(
        dashboard.payers
          .map(selectGuides)
          .map(own => ({daysToPay: getExpectedDaysToPay(own, query)})),
      );
      expect(sumField(dashboard.byAgreement, 'open')).toBe(dashboard.open);
    }
  });

  test.each(['by-agreement', 'by-doctor', 'by-procedure'])(
    'the %s report adds up to the dashboard',
    async name => {
      for (const {query, guides} of views) {
        expect((await api.get(`/reports/${name}`, query)).totals).toEqual(
          getExpectedFigures(guides, query),
        );
      }
    },
  );

  test('the list behind each figure adds up to it', async () => {
    for (const {query, dashboard} of views) {
      await expectListTotal('/payments', query, dashboard.received);
      await expectListTotal('/rejections', query, dashboard.rejected);
      await expectListTotal(
        '/guides',
        {...query, basis: 'settled'},
        dashboard.billing.received,
      );
      await expectListTotal(
        '/guides',
        {...query, basis: 'outstanding'},
        dashboard.billing.open,
      );
      for (const basis of [
        'billed',
        'received',
        'open',
        'rejected',
        'recovered',
        'netLoss',
      ]) {
        await expectListTotal('/guides', {...query, basis}, dashboard[basis]);
      }
      for (const bucket of AGE_BUCKETS) {
        await expectListTotal(
          '/guides',
          {...query, basis: 'open', ...getDueRange(bucket, dashboard.today)},
          dashboard.aging[bucket],
        );
      }
    }
  });

  test.each([
    ['by-doctor', 'doctorId'],
    ['by-procedure', 'procedureCode'],
  ])('the guides behind each %s row add up to it', async (name, field) => {
    for (const period of PERIODS) {
      for (const row of (await api.get(`/reports/${name}`, period)).rows) {
        for (const basis of ['billed', 'received', 'rejected']) {
          await expectListTotal(
            '/guides',
            {...period, basis, [field]: row[field]},
            row[basis],
          );
        }
      }
    }
  });

  test('each status filter lists its guides', async () => {
    for (const status of STATUS_FILTERS) {
      const expected = history.guides.filter(guide =>
        status === 'overdue' ? guide.overdue : guide.status === status,
      );
      await expectListTotal(
        '/guides',
        {status},
        sumField(expected, 'billedTotal'),
      );
    }
  });
});
