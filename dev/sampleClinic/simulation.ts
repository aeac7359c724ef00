import type {Guide} from '../../domain/api/guides';
import type {IsoDate} from '../../domain/dates';
import type {Connection} from '../../server/src/database/connection';
import type {Scope} from '../../server/src/scope';
import type {DOCTORS, PAYERS} from './catalog';
import type {Random} from './random';

export type SampleDoctor = (typeof DOCTORS)[number] & {id: string};

export type SamplePayer = (typeof PAYERS)[number] & {
  id: string;
  guideCount: number;
  /** Submitted guides that no statement has covered yet. */
  unpaidGuides: Guide[];
};

/** The sample clinic on one simulated day. */
export interface Simulation {
  db: Connection;
  scope: Scope;
  random: Random;
  scheduleTask(date: IsoDate, task: (simulation: Simulation) => void): void;
}
