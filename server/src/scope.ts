import type {IsoDate} from '../../domain/dates';

/** The signed-in user and the time of the request. */
export interface Actor {
  userId: number;
  /** ISO 8601 timestamp. */
  now: string;
}

/** An actor whose membership of one organization has been verified. */
export interface Scope extends Actor {
  orgId: number;
  orgUuid: string;

  currency: string;
  timeZone: string;
  /** The date of `now` in `timeZone`. */
  today: IsoDate;
}
