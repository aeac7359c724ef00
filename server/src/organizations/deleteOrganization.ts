import {createDeletionSchema} from '../../../domain/api/organizations';
import {parseInput} from '../../../domain/api/validation';
import type {Connection} from '../database/connection';
import type {Scope} from '../scope';
import {assertOwner} from './membership';
import {getOrganization} from './organizations';

/** Deletes every row of the organization, because each table cascades from `organizations`. */
export const deleteOrganization = (
  db: Connection,
  scope: Scope,
  confirmName: unknown,
): void => {
  assertOwner(db, scope);
  parseInput(createDeletionSchema(getOrganization(db, scope).name), {
    confirmName,
  });
  db.runStatement('DELETE FROM organizations WHERE id = @orgId', scope);
};
