import {
  agreementSchema,
  companySchema,
  doctorSchema,
  type RegistryKind,
} from '../../../domain/api/registry';
import {parseInput} from '../../../domain/api/validation';
import {assertValidTaxId} from '../../../domain/taxId';
import type {Connection} from '../database/connection';
import {resolveReference} from '../database/records';
import type {Scope} from '../scope';

/** What differs between the registry tables. The SQL expressions refer to the row as `e`. */
interface RegistryDefinition {
  /** Arguments of `json_object` that give the kind's own API fields. */
  fieldsSql: string;
  inUseSql: string;
  /** Validates a request body. Apart from `id`, the returned keys are column names. */
  parseBody(
    db: Connection,
    scope: Scope,
    body: unknown,
  ): {id?: string; active: boolean};
}

export const REGISTRY_DEFINITIONS: Record<RegistryKind, RegistryDefinition> = {
  companies: {
    fieldsSql: "'name', e.name, 'taxId', e.taxId",
    inUseSql: `EXISTS (SELECT 1 FROM guides WHERE companyId = e.id)
      OR EXISTS (SELECT 1 FROM doctors WHERE companyId = e.id)`,
    parseBody: (_db, scope, body) => {
      const company = parseInput(companySchema, body);
      assertValidTaxId(company.taxId, scope.currency);
      return company;
    },
  },
  doctors: {
    fieldsSql: `'name', e.name, 'registryNumber', e.registryNumber, 'specialty', e.specialty,
      'companyId', (SELECT uuid FROM companies WHERE id = e.companyId)`,
    inUseSql: 'EXISTS (SELECT 1 FROM guides WHERE doctorId = e.id)',
    parseBody: (db, scope, body) => {
      const doctor = parseInput(doctorSchema, body);
      return {
        ...doctor,
        companyId: resolveReference(
          db,
          scope,
          'companies',
          'companyId',
          doctor.companyId,
        ),
      };
    },
  },
  agreements: {
    fieldsSql: `'payerName', e.payerName, 'payerCode', e.payerCode, 'columnMap', json(e.columnMap),
      'paymentTermDays', e.paymentTermDays, 'disputeTermDays', e.disputeTermDays`,
    inUseSql: `EXISTS (SELECT 1 FROM guides WHERE agreementId = e.id)
      OR EXISTS (SELECT 1 FROM importBatches WHERE agreementId = e.id AND status = 'applied')`,
    parseBody: (_db, _scope, body) => parseInput(agreementSchema, body),
  },
};
