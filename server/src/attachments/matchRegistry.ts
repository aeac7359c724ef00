import type {GuideReading} from '../../../domain/api/attachments';
import type {Connection} from '../database/connection';
import type {Scope} from '../scope';
import {findEntry, type RegistryEntry} from './findEntry';

const REGISTRIES = [
  {
    idField: 'agreementId',
    nameField: 'payerName',
    codeField: 'ansRegistry',
    sql: `SELECT uuid, payerName AS name, payerCode AS code
          FROM agreements WHERE orgId = @orgId AND active`,
  },
  {
    idField: 'doctorId',
    nameField: 'doctorName',
    codeField: 'doctorRegistry',
    sql: `SELECT uuid, name, registryNumber AS code
          FROM doctors WHERE orgId = @orgId AND active`,
  },
] as const;

/** Adds `agreementId` and `doctorId` where `reading` identifies one active entry of the organization. */
export const matchRegistry = (
  db: Connection,
  scope: Scope,
  reading: GuideReading,
): GuideReading => {
  const {fields, confidence} = structuredClone(reading);
  for (const {idField, nameField, codeField, sql} of REGISTRIES) {
    const match = findEntry(db.getRows<RegistryEntry>(sql, scope), {
      name: fields[nameField],
      code: fields[codeField],
      nameConfidence: confidence[nameField] ?? 0,
      codeConfidence: confidence[codeField] ?? 0,
    });
    if (match) {
      fields[idField] = match.uuid;
      confidence[idField] = match.confidence;
    }
  }
  return {fields, confidence};
};
