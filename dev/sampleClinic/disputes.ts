import {addDays} from '../../domain/dates';
import {toCents} from '../../domain/money';
import {getRecord} from '../../server/src/database/records';
import {readGuide} from '../../server/src/guides/readGuide';
import {closeDispute, fileDispute} from '../../server/src/ledger/disputes';
import {recordPayment} from '../../server/src/ledger/payments';
import {acceptLoss} from '../../server/src/ledger/rejections';
import type {Simulation} from './simulation';

const DISPUTE_PROBABILITY = 0.65;
const ARGUMENT =
  'O procedimento foi autorizado e cobrado conforme a tabela do contrato vigente. Solicitamos a revisão da glosa.';

const loadGuide = ({db, scope}: Simulation, guideUuid: string) =>
  readGuide(db, scope, getRecord(db, scope, 'guides', guideUuid).id);

const scheduleWithin = (
  simulation: Simulation,
  minDays: number,
  maxDays: number,
  task: (later: Simulation) => void,
) =>
  simulation.scheduleTask(
    addDays(
      simulation.scope.today,
      simulation.random.drawInteger(minDays, maxDays),
    ),
    task,
  );

const payWonAmount = (simulation: Simulation, guideUuid: string) => {
  const {version, wonUnpaidTotal} = loadGuide(simulation, guideUuid);
  const amount = toCents(wonUnpaidTotal);
  if (amount > 0) {
    recordPayment(simulation.db, simulation.scope, guideUuid, {
      version,
      amount,
      reference: 'Recurso de glosa',
    });
  }
};

const decideDispute = (
  simulation: Simulation,
  guideUuid: string,
  rejectionIndex: number,
) => {
  const {version, rejections} = loadGuide(simulation, guideUuid);
  const [dispute] = rejections[rejectionIndex].disputes;
  const status = simulation.random.drawElement([
    'won',
    'won',
    'partial',
    'lost',
  ] as const);
  const recoveredAmount =
    status === 'partial'
      ? Math.round(toCents(dispute.claimedAmount) / 2)
      : undefined;
  closeDispute(simulation.db, simulation.scope, dispute.id, {
    version,
    status,
    recoveredAmount,
  });
  scheduleWithin(simulation, 25, 40, later => payWonAmount(later, guideUuid));
};

const respondToRejection = (
  simulation: Simulation,
  guideUuid: string,
  rejectionIndex: number,
) => {
  const {db, scope, random} = simulation;
  const {version, rejections} = loadGuide(simulation, guideUuid);
  const {id, amount} = rejections[rejectionIndex];
  if (random.drawBoolean(DISPUTE_PROBABILITY)) {
    fileDispute(db, scope, id, {
      version,
      argument: ARGUMENT,
      claimedAmount: toCents(amount),
    });
    scheduleWithin(simulation, 15, 35, later =>
      decideDispute(later, guideUuid, rejectionIndex),
    );
  } else {
    acceptLoss(db, scope, id, {version});
  }
};

/** Schedules a dispute or an accepted loss for each of the guide's rejections. */
export const scheduleRejectionFollowUp = (
  simulation: Simulation,
  guideUuid: string,
): void => {
  loadGuide(simulation, guideUuid).rejections.forEach((_, index) =>
    scheduleWithin(simulation, 10, 32, later =>
      respondToRejection(later, guideUuid, index),
    ),
  );
};
