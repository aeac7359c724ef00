import {createRandom} from '../../dev/sampleClinic/random';
import {toCents, toMoney} from '../../domain/money';
import {createClinic} from './clinic';

/** Month edges and mid-month days. Undefined lets the server use today. */
export const HISTORY_DATES = [
  '2026-04-30',
  '2026-06-15',
  '2026-07-31',
  '2026-08-01',
  '2026-08-20',
  '2026-08-31',
  '2026-09-01',
  undefined,
];

const REASONS = [
  {reasonText: 'Sem autorização'},
  {reasonText: 'SEM AUTORIZACAO'},
  {reasonText: 'Too high', reasonCode: '1705'},
  {reasonText: 'Above the table', reasonCode: '1705'},
];

const createActions = (clinic, random, drawFields) => {
  const drawShare = money =>
    toMoney(Math.ceil(toCents(money) * random.drawElement([0.13, 0.5, 1])));
  const postToOne = (guide, resource, records, action, body = {}) =>
    records.length === 0
      ? guide
      : clinic.postToGuide(
          guide,
          `/${resource}/${random.drawElement(records).id}/${action}`,
          body,
        );
  const getDisputes = guide =>
    guide.rejections.flatMap(rejection => rejection.disputes);
  const payAmount = (guide, amount) =>
    clinic.recordPayment(guide, amount, {
      paidOn: random.drawElement(HISTORY_DATES),
      allowOverpayment: true,
    });
  const rejectShare = guide =>
    clinic.addRejection(guide, drawShare(guide.openTotal), {
      ...random.drawElement(REASONS),
      guideItemId: random.drawElement([null, guide.items[0].id]),
    });

  return [
    guide => payAmount(guide, drawShare(guide.openTotal)),
    guide => payAmount(guide, drawShare(guide.billedTotal)),
    guide => payAmount(guide, guide.wonUnpaidTotal),
    rejectShare,
    async guide => {
      const rejected = await rejectShare(guide);
      const {amount} = rejected.rejections.at(-1);
      return clinic.closeDispute(
        await clinic.fileDispute(rejected, amount),
        'won',
        drawShare(amount),
      );
    },
    guide =>
      postToOne(guide, 'payments', guide.payments, 'void', {reason: 'Mistake'}),
    guide =>
      postToOne(
        guide,
        'rejections',
        guide.rejections,
        random.drawElement(['void', 'accept']),
        {reason: 'Mistake'},
      ),
    guide =>
      postToOne(
        guide,
        'disputes',
        getDisputes(guide),
        random.drawElement(['reopen', 'withdraw']),
      ),
    guide => {
      const {items, ...fields} = drawFields();
      return clinic.editGuide(guide, {
        ...fields,
        items: [...guide.items, ...items],
      });
    },
    guide =>
      clinic.postToGuide(
        guide,
        `/guides/${guide.id}/${guide.status === 'draft' ? 'submit' : 'unsubmit'}`,
      ),
  ];
};

/** Creates a clinic whose guides went through random payments, rejections, disputes, voids and edits. */
export const createRandomHistory = async (server, seed) => {
  const random = createRandom(seed);
  const clinic = await createClinic(server, {
    timeZone: random.drawElement(['America/Sao_Paulo', 'Asia/Tokyo']),
  });
  const {api} = clinic;
  const agreementIds = [
    clinic.agreement.id,
    (await api.post('/agreements', {payerName: 'Sanare', paymentTermDays: 60}))
      .id,
  ];
  const doctorIds = [
    clinic.doctor.id,
    (await api.post('/doctors', {name: 'Marcos', registryNumber: '2'})).id,
  ];
  const companyIds = [
    undefined,
    (await api.post('/companies', {name: 'Horizonte'})).id,
  ];

  const drawFields = () => ({
    agreementId: random.drawElement(agreementIds),
    doctorId: random.drawElement(doctorIds),
    companyId: random.drawElement(companyIds),
    serviceDate: random.drawElement(['2026-03-31', '2026-04-01']),
    items: Array.from({length: random.drawInteger(1, 3)}, () => ({
      procedureCode: random.drawElement(['A', 'B', 'C']),
      quantity: 1,
      unitPrice: toMoney(random.drawInteger(1, 90_000)),
    })),
  });
  const actions = createActions(clinic, random, drawFields);

  const guides = [];
  for (let guideIndex = 0; guideIndex < 14; guideIndex++) {
    let guide = await clinic.createSubmittedGuide({
      ...drawFields(),
      submittedOn: random.drawElement(HISTORY_DATES),
    });
    for (let remaining = random.drawInteger(0, 8); remaining > 0; remaining--) {
      try {
        guide = await random.drawElement(actions)(guide);
      } catch (error) {
        // The rules refuse some random actions, which leaves the guide unchanged.
        if (error.status !== 409 && error.status !== 422) {
          throw error;
        }
      }
    }
    guides.push(guide);
  }
  return {clinic, guides, agreementIds, doctorIds, companyIds};
};
