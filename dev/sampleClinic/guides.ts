import {addDays} from '../../domain/dates';
import {createGuide} from '../../server/src/guides/editGuide';
import {submitGuide} from '../../server/src/guides/submitGuide';
import {FIRST_NAMES, LAST_NAMES} from './catalog';
import type {SampleDoctor, SamplePayer, Simulation} from './simulation';

/** Registers one visit's guide, and schedules its submission within two days. */
export const registerVisit = (
  {db, scope, random, scheduleTask}: Simulation,
  payer: SamplePayer,
  doctor: SampleDoctor,
): void => {
  const firstNameIndex = random.drawInteger(0, FIRST_NAMES.length - 1);
  const lastNameIndex = random.drawInteger(0, LAST_NAMES.length - 1);
  payer.guideCount += 1;

  const draft = createGuide(db, scope, {
    number: String(payer.firstNumber + payer.guideCount),
    payerNumber: null,
    agreementId: payer.id,
    doctorId: doctor.id,
    patientName: `${FIRST_NAMES[firstNameIndex]} ${LAST_NAMES[lastNameIndex]}`,
    patientCard: `00${payer.payerCode}${4100 + firstNameIndex * 37}${1700 + lastNameIndex * 53}`,
    serviceDate: scope.today,
    items: random
      .drawElement(doctor.visits)
      .map(({procedureCode, description, price}) => ({
        procedureCode,
        description,
        quantity: 1,
        unitPrice: Math.round(price * payer.priceFactor),
      })),
  });

  scheduleTask(addDays(scope.today, random.drawInteger(0, 2)), later => {
    payer.unpaidGuides.push(
      submitGuide(db, later.scope, draft.id, {version: draft.version}),
    );
  });
};
