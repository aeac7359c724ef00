import type {GuideReading} from '../../../domain/api/attachments';
import type {Connection} from '../database/connection';
import type {Scope} from '../scope';
import {findEntry, type RegistryEntry} from './findEntry';

export interface Registry {
  agreements: RegistryEntry[];
  doctors: RegistryEntry[];
}

const MATCHED_FIELDS = [
  {
    list: 'agreements',
    idField: 'agreementId',
    nameField: 'payerName',
    codeField: 'ansRegistry',
  },
  {
    list: 'doctors',
    idField: 'doctorId',
    nameField: 'doctorName',
    codeField: 'doctorRegistry',
  },
] as const;

export const loadActiveRegistry = (db: Connection, scope: Scope): Registry => ({
  agreements: db.getRows(
    `SELECT uuid, payerName AS name, payerCode AS code
     FROM agreements WHERE orgId = @orgId AND active`,
    scope,
  ),
  doctors: db.getRows(
    `SELECT uuid, name, registryNumber AS code
     FROM doctors WHERE orgId = @orgId AND active`,
    scope,
  ),
});

/** Adds `agreementId` and `doctorId` where `reading` identifies one entry of `registry`. */
export const matchRegistry = (
  registry: Registry,
  reading: GuideReading,
): GuideReading => {
  const {fields, confidence} = structuredClone(reading);
  for (const {list, idField, nameField, codeField} of MATCHED_FIELDS) {
    const match = findEntry(registry[list], {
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
