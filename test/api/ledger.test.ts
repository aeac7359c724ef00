import {randomUUID} from 'node:crypto';
import {createClinic} from '../support/clinic';
import {DEFAULT_TIME, setUpServer} from '../support/jestServer';

const server = setUpServer();
let clinic;
let guide;
beforeEach(async () => {
  clinic = await createClinic(server);
  guide = await clinic.createSubmittedGuide();
});

describe('payments', () => {
  test('a full payment makes the guide paid', async () => {
    expect(await clinic.recordPayment(guide, '250.00')).toMatchObject({
      status: 'paid',
      receivedTotal: '250.00',
      openTotal: '0.00',
    });
  });

  test('a draft takes no payment', async () => {
    await expect(
      clinic.recordPayment(await clinic.createDraft(), '1.00'),
    ).rejects.toMatchObject({code: 'guide_is_draft'});
  });

  test('an overpayment needs confirmation', async () => {
    await expect(clinic.recordPayment(guide, '250.01')).rejects.toMatchObject({
      status: 422,
      code: 'overpayment',
      params: {excess: '0.01'},
    });
  });

  test('a repeated request posts once', async () => {
    const id = randomUUID();
    await clinic.recordPayment(guide, '100.00', {id});
    expect(
      (await clinic.recordPayment(guide, '100.00', {id})).receivedTotal,
    ).toBe('100.00');
  });

  test('a voided payment stays in the history and leaves the totals', async () => {
    const paid = await clinic.recordPayment(guide, '250.00');
    expect(
      await clinic.postToGuide(paid, `/payments/${paid.payments[0].id}/void`, {
        reason: 'Wrong guide',
      }),
    ).toMatchObject({
      status: 'submitted',
      receivedTotal: '0.00',
      payments: [{voidedAt: DEFAULT_TIME, voidReason: 'Wrong guide'}],
    });
  });
});

describe('rejections', () => {
  test('cannot exceed the open amount', async () => {
    const rejected = await clinic.addRejection(guide, '80.00');
    await expect(clinic.addRejection(rejected, '200.00')).rejects.toMatchObject(
      {code: 'rejection_exceeds_open', params: {max: '170.00'}},
    );
  });

  test('cannot exceed the open amount of their item', async () => {
    await expect(
      clinic.addRejection(guide, '50.01', {guideItemId: guide.items[1].id}),
    ).rejects.toMatchObject({code: 'rejection_exceeds_item'});
  });

  test('an accepted loss closes the guide', async () => {
    const denied = await clinic.addRejection(guide, '250.00');
    expect(
      await clinic.postToGuide(
        denied,
        `/rejections/${denied.rejections[0].id}/accept`,
      ),
    ).toMatchObject({status: 'closed', netLoss: '250.00'});
  });
});

describe('a dispute of an 80.00 rejection', () => {
  let disputed;
  let disputePath;
  beforeEach(async () => {
    const paid = await clinic.recordPayment(guide, '170.00');
    disputed = await clinic.fileDispute(
      await clinic.addRejection(paid, '80.00'),
      '80.00',
    );
    disputePath = `/disputes/${disputed.rejections[0].disputes[0].id}`;
  });

  test('makes the guide disputed', () => {
    expect(disputed.status).toBe('disputed');
  });

  test('won with 50.00 leaves a net loss of 30.00', async () => {
    expect(await clinic.closeDispute(disputed, 'won', '50.00')).toMatchObject({
      status: 'closed',
      netLoss: '30.00',
      wonUnpaidTotal: '50.00',
      rejections: [{state: 'won'}],
    });
  });

  test('keeps its paid recovery out of receivedTotal', async () => {
    const won = await clinic.closeDispute(disputed, 'won', '50.00');
    expect(await clinic.recordPayment(won, '50.00')).toMatchObject({
      receivedTotal: '170.00',
      recoveredTotal: '50.00',
      wonUnpaidTotal: '0.00',
    });
  });

  test('cannot recover more than it claimed', async () => {
    await expect(
      clinic.closeDispute(disputed, 'won', '80.01'),
    ).rejects.toMatchObject({code: 'recovered_exceeds_claim'});
  });

  test('blocks a second open dispute', async () => {
    await expect(clinic.fileDispute(disputed, '1.00')).rejects.toMatchObject({
      code: 'dispute_already_open',
    });
  });

  test('limits a later claim to what it did not win', async () => {
    const partlyWon = await clinic.closeDispute(disputed, 'partial', '50.00');
    await expect(clinic.fileDispute(partlyWon, '30.01')).rejects.toMatchObject({
      code: 'claim_exceeds_rejection',
      params: {max: '30.00'},
    });
  });

  test('prevents voiding the rejection', async () => {
    await expect(
      clinic.postToGuide(
        disputed,
        `/rejections/${disputed.rejections[0].id}/void`,
        {reason: 'Typo'},
      ),
    ).rejects.toMatchObject({code: 'rejection_has_dispute'});
  });

  test('loses its recovered amount when reopened', async () => {
    const won = await clinic.closeDispute(disputed, 'won');
    expect(
      await clinic.postToGuide(won, `${disputePath}/reopen`),
    ).toMatchObject({status: 'disputed', recoveredTotal: '0.00'});
  });

  test('counts as never filed when withdrawn', async () => {
    expect(
      await clinic.postToGuide(disputed, `${disputePath}/withdraw`),
    ).toMatchObject({
      status: 'partial',
      rejections: [{state: 'pending', disputes: []}],
    });
  });

  test('appears in the timeline after the earlier events', () => {
    expect(disputed.timeline.map(({type, status}) => [type, status])).toEqual([
      ['created', 'draft'],
      ['submitted', 'submitted'],
      ['paymentRecorded', 'partial'],
      ['rejectionAdded', 'partial'],
      ['disputeFiled', 'disputed'],
    ]);
  });
});

describe('after its item is edited, a rejection', () => {
  const editRejectedItem = async changes => {
    const [consultation, exam] = guide.items;
    const rejectedGuide = await clinic.addRejection(
      await clinic.recordPayment(guide, '100.00'),
      '30.00',
      {guideItemId: exam.id},
    );
    return clinic.editGuide(rejectedGuide, {
      items: [consultation, {...exam, ...changes}],
    });
  };

  test('stays on that item', async () => {
    const {items} = await editRejectedItem({unitPrice: '30.00'});
    expect(items.map(item => item.rejectedTotal)).toEqual(['0.00', '30.00']);
  });

  test('shows the new procedure code', async () => {
    const {rejections} = await editRejectedItem({procedureCode: '40101029'});
    expect(rejections[0].procedureCode).toBe('40101029');
  });
});
