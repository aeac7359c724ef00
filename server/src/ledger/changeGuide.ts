import type {Guide} from '../../../domain/api/guides';
import {AppError} from '../../../domain/errors';
import type {Connection} from '../database/connection';
import {findRecord} from '../database/records';
import {readGuide} from '../guides/readGuide';
import type {Scope} from '../scope';
import {loadLedger} from './loadLedger';
import {changeLedger} from './saveLedger';
import type {StoredLedger} from './types';

/** A row of a table that belongs to a guide. */
export interface GuideChildRow {
  id: number;
  guideId: number;
}

/** Loads a ledger under optimistic locking: `expectedVersion` must be the guide's current version. */
export const loadLedgerAtVersion = (
  db: Connection,
  guideId: number,
  expectedVersion: number,
): StoredLedger => {
  const ledger = loadLedger(db, guideId);
  if (ledger.version !== expectedVersion) {
    throw new AppError('stale_version');
  }
  return ledger;
};

/** Applies `change` to a guide's ledger, saves it and returns the updated guide. */
export const changeGuide = (
  db: Connection,
  scope: Scope,
  guideId: number,
  expectedVersion: number,
  change: (ledger: StoredLedger) => void,
): Guide => {
  const ledger = loadLedgerAtVersion(db, guideId, expectedVersion);
  changeLedger(db, scope, ledger, change);
  return readGuide(db, scope, guideId);
};

/** Tells whether an earlier request already created the record `uuid` on the guide `guideId`. */
export const isRepeatedCreate = (
  db: Connection,
  scope: Scope,
  table: 'payments' | 'rejections' | 'disputes' | 'notes',
  uuid: string | undefined,
  guideId: number,
): boolean => {
  const existing = findRecord<GuideChildRow>(db, scope, table, uuid);
  if (existing && existing.guideId !== guideId) {
    throw new AppError('id_taken');
  }
  return existing !== undefined;
};
