import dayjs from 'dayjs';
import {
  DEFAULT_CURRENCY,
  DEFAULT_TIME_ZONE,
} from '../../domain/api/organizations';
import {
  addDays,
  getDateInZone,
  getMonthPeriod,
  type IsoDate,
} from '../../domain/dates';
import {upsertUser} from '../../server/src/auth/sessions';
import type {Connection} from '../../server/src/database/connection';
import {
  addMember,
  createScope,
} from '../../server/src/organizations/membership';
import {createOrganization} from '../../server/src/organizations/organizations';
import {createEntry} from '../../server/src/registry/entries';
import type {Scope} from '../../server/src/scope';
import {OWNER_ACCOUNT, STAFF_ACCOUNT, type DevAccount} from '../accounts';
import {getSubject} from '../server/identityProvider';
import {COMPANIES, DOCTORS, PAYERS} from './catalog';
import {registerVisit} from './guides';
import {createRandom, expandByWeight} from './random';
import type {SampleDoctor, SamplePayer, Simulation} from './simulation';
import {applyStatement, createPendingStatement} from './statements';

const MONTH_COUNT = 14;

/** Creates the organization with its two members, and returns the staff member's scope. */
const createClinic = (db: Connection, now: string): Scope => {
  const createActor = ({email, name}: DevAccount) => ({
    userId: upsertUser(db, {id: getSubject(email), email, name}),
    now,
  });
  const owner = createActor(OWNER_ACCOUNT);
  const staff = createActor(STAFF_ACCOUNT);
  const {id} = createOrganization(db, owner, {
    name: 'Clínica Horizonte',
    taxId: COMPANIES[0].taxId,
    currency: DEFAULT_CURRENCY,
    timeZone: DEFAULT_TIME_ZONE,
  });
  addMember(db, staff, createScope(db, owner, id).orgId, 'staff');
  return createScope(db, staff, id);
};

const createRegistry = (db: Connection, scope: Scope) => {
  const companies = COMPANIES.map(company =>
    createEntry(db, scope, 'companies', company),
  );
  const doctors: SampleDoctor[] = DOCTORS.map(doctor => ({
    ...doctor,
    id: createEntry(db, scope, 'doctors', {
      ...doctor,
      companyId: companies[doctor.companyIndex].id,
    }).id,
  }));
  const payers: SamplePayer[] = PAYERS.map(payer => ({
    ...payer,
    id: createEntry(db, scope, 'agreements', payer).id,
    guideCount: 0,
    unpaidGuides: [],
  }));
  return {doctors, payers};
};

/** Simulates the clinic day by day up to `now`, through the server's own operations. */
export const seedSampleClinic = (db: Connection, now: Date) => {
  const lastDate = getDateInZone(now, DEFAULT_TIME_ZONE);
  const firstDate = getMonthPeriod(lastDate, MONTH_COUNT).from;
  const random = createRandom(20_240_917);
  const getTimestamp = (date: IsoDate) =>
    date === lastDate
      ? now.toISOString()
      : `${date}T${random.drawInteger(12, 20)}:${random.drawInteger(10, 59)}:00.000Z`;

  const clinicScope = createClinic(db, getTimestamp(firstDate));
  const {doctors, payers} = createRegistry(db, clinicScope);
  const tasksByDate = new Map<IsoDate, ((simulation: Simulation) => void)[]>();
  const scheduleTask: Simulation['scheduleTask'] = (date, task) =>
    tasksByDate.set(date, [...(tasksByDate.get(date) ?? []), task]);

  for (let today = firstDate; today <= lastDate; today = addDays(today, 1)) {
    const simulation = {
      db,
      random,
      scheduleTask,
      scope: {...clinicScope, today, now: getTimestamp(today)},
    };
    const weekday = dayjs(today).day();
    const isWeekend = weekday === 0 || weekday === 6;
    const visitCount = isWeekend ? 1 : random.drawInteger(7, 12);
    for (let index = 0; index < visitCount; index++) {
      registerVisit(
        simulation,
        random.drawElement(expandByWeight(payers)),
        random.drawElement(doctors),
      );
    }
    payers
      .filter(payer => payer.statementWeekday === weekday)
      .forEach(payer => applyStatement(simulation, payer));
    tasksByDate.get(today)?.forEach(task => task(simulation));
  }
  return {
    organizationId: clinicScope.orgUuid,
    pendingStatement: createPendingStatement(random, payers[0]),
  };
};
