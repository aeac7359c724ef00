import type {Connection} from '../database/connection';
import {FACTS, GRAINS, type Fact, type Grain} from './facts';

// A write stages its guides' facts in a temporary table twice: negated before the write and as they
// are after it. The sum of the staged rows is the change to merge into the rollups.

const KEY_COLUMNS = 'orgId, agreementId, month, doctorId, companyId, key';

const buildMergeSql = (fact: Fact, stagingTable: string, grain: Grain) => {
  const {keepsAgreement, keepsDoctor} = GRAINS[grain];
  const measures = Object.keys(fact.measures);
  return `
    INSERT INTO ${fact.rollupTable} (grain, ${KEY_COLUMNS}, ${measures.join()})
    SELECT '${grain}', orgId, ${keepsAgreement ? 'agreementId' : 0} AS grainAgreementId, month,
      ${keepsDoctor ? 'doctorId' : 0} AS grainDoctorId, companyId, key,
      ${measures.map(name => `sum(${name})`).join()}
    FROM ${stagingTable}
    GROUP BY orgId, grainAgreementId, month, grainDoctorId, companyId, key
    HAVING ${measures.map(name => `sum(${name}) <> 0`).join(' OR ')}
    ON CONFLICT DO UPDATE SET ${measures.map(name => `${name} = ${name} + excluded.${name}`).join()}`;
};

const buildStatements = (fact: Fact) => {
  const stagingTable = `temp.${fact.rollupTable}Staging`;
  const guideIdColumn = fact.table === 'guides' ? 'f.id' : 'f.guideId';
  return {
    create: `CREATE TABLE IF NOT EXISTS ${stagingTable} (${KEY_COLUMNS}, ${Object.keys(fact.measures).join()})`,
    stage: `
      INSERT INTO ${stagingTable}
      SELECT f.orgId, f.agreementId, substr(${fact.dateColumn}, 1, 7) AS month, f.doctorId,
        coalesce(f.companyId, 0), ${fact.key} AS factKey,
        ${Object.values(fact.measures)
          .map(aggregate => `@sign * ${aggregate}`)
          .join()}
      FROM ${fact.table} f ${fact.joins}
      WHERE ${guideIdColumn} IN (SELECT value FROM json_each(@guideIds)) AND ${fact.condition}
      GROUP BY f.orgId, f.agreementId, month, f.doctorId, f.companyId, factKey`,
    merges: fact.grains.map(grain => buildMergeSql(fact, stagingTable, grain)),
    clear: `DELETE FROM ${stagingTable}`,
  };
};

const STATEMENTS = FACTS.map(fact => ({fact, ...buildStatements(fact)}));

const stageFacts = (
  db: Connection,
  guideIds: number[],
  sign: 1 | -1,
  facts: Fact[],
) => {
  // A JavaScript number would bind as a float.
  const params = {guideIds: JSON.stringify(guideIds), sign: BigInt(sign)};
  for (const {create, stage} of STATEMENTS.filter(({fact}) =>
    facts.includes(fact),
  )) {
    db.runStatement(create);
    db.runStatement(stage, params);
  }
};

/** Adds guides that the rollups do not count yet. */
export const addToRollups = (
  db: Connection,
  guideIds: number[],
  facts = FACTS,
): void => {
  stageFacts(db, guideIds, 1, facts);
  for (const {merges, clear} of STATEMENTS.filter(({fact}) =>
    facts.includes(fact),
  )) {
    merges.forEach(merge => db.runStatement(merge));
    db.runStatement(clear);
  }
};

/** Runs `write`, which may change only the `facts` of the guides `guideIds`, and updates the rollups to match. */
export const updateRollups = (
  db: Connection,
  guideIds: number[],
  write: () => void,
  facts = FACTS,
): void => {
  stageFacts(db, guideIds, -1, facts);
  write();
  addToRollups(db, guideIds, facts);
};
