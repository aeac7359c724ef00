-- Monthly aggregates of the facts in src/rollups/facts.ts, which defines each `key` and measure.
-- `grain` names the dimensions that a row keeps. A collapsed dimension, or no company, is 0.

CREATE TABLE statusRollup (
  orgId INTEGER REFERENCES organizations ON DELETE CASCADE,
  grain TEXT, agreementId INTEGER, month TEXT, doctorId INTEGER, companyId INTEGER, key TEXT,
  count INTEGER NOT NULL,
  billed INTEGER NOT NULL,
  PRIMARY KEY (orgId, grain, agreementId, month, doctorId, companyId, key)
) STRICT, WITHOUT ROWID;

CREATE TABLE submissionRollup (
  orgId INTEGER REFERENCES organizations ON DELETE CASCADE,
  grain TEXT, agreementId INTEGER, month TEXT, doctorId INTEGER, companyId INTEGER, key TEXT,
  count INTEGER NOT NULL,
  billed INTEGER NOT NULL,
  rejected INTEGER NOT NULL,
  rejectedCount INTEGER NOT NULL,
  recovered INTEGER NOT NULL,
  recoveredCount INTEGER NOT NULL,
  netLoss INTEGER NOT NULL,
  netLossCount INTEGER NOT NULL,
  open INTEGER NOT NULL,
  openCount INTEGER NOT NULL,
  settled INTEGER NOT NULL,
  settledCount INTEGER NOT NULL,
  PRIMARY KEY (orgId, grain, agreementId, month, doctorId, companyId, key)
) STRICT, WITHOUT ROWID;

CREATE TABLE dueDateRollup (
  orgId INTEGER REFERENCES organizations ON DELETE CASCADE,
  grain TEXT, agreementId INTEGER, month TEXT, doctorId INTEGER, companyId INTEGER, key TEXT,
  count INTEGER NOT NULL,
  open INTEGER NOT NULL,
  PRIMARY KEY (orgId, grain, agreementId, month, doctorId, companyId, key)
) STRICT, WITHOUT ROWID;

CREATE TABLE paymentRollup (
  orgId INTEGER REFERENCES organizations ON DELETE CASCADE,
  grain TEXT, agreementId INTEGER, month TEXT, doctorId INTEGER, companyId INTEGER, key TEXT,
  count INTEGER NOT NULL,
  received INTEGER NOT NULL,
  firstPaymentCount INTEGER NOT NULL,
  firstPaymentDays INTEGER NOT NULL,
  PRIMARY KEY (orgId, grain, agreementId, month, doctorId, companyId, key)
) STRICT, WITHOUT ROWID;

CREATE TABLE reasonRollup (
  orgId INTEGER REFERENCES organizations ON DELETE CASCADE,
  grain TEXT, agreementId INTEGER, month TEXT, doctorId INTEGER, companyId INTEGER, key TEXT,
  count INTEGER NOT NULL,
  rejected INTEGER NOT NULL,
  PRIMARY KEY (orgId, grain, agreementId, month, doctorId, companyId, key)
) STRICT, WITHOUT ROWID;

CREATE TABLE itemRollup (
  orgId INTEGER REFERENCES organizations ON DELETE CASCADE,
  grain TEXT, agreementId INTEGER, month TEXT, doctorId INTEGER, companyId INTEGER, key TEXT,
  count INTEGER NOT NULL,
  billed INTEGER NOT NULL,
  PRIMARY KEY (orgId, grain, agreementId, month, doctorId, companyId, key)
) STRICT, WITHOUT ROWID;

CREATE TABLE itemRejectionRollup (
  orgId INTEGER REFERENCES organizations ON DELETE CASCADE,
  grain TEXT, agreementId INTEGER, month TEXT, doctorId INTEGER, companyId INTEGER, key TEXT,
  count INTEGER NOT NULL,
  rejected INTEGER NOT NULL,
  PRIMARY KEY (orgId, grain, agreementId, month, doctorId, companyId, key)
) STRICT, WITHOUT ROWID;

CREATE TABLE itemPaymentRollup (
  orgId INTEGER REFERENCES organizations ON DELETE CASCADE,
  grain TEXT, agreementId INTEGER, month TEXT, doctorId INTEGER, companyId INTEGER, key TEXT,
  count INTEGER NOT NULL,
  received INTEGER NOT NULL,
  PRIMARY KEY (orgId, grain, agreementId, month, doctorId, companyId, key)
) STRICT, WITHOUT ROWID;

-- A row whose last fact is gone is deleted, so that sums scan only live rows.

CREATE TRIGGER pruneStatusRollup AFTER UPDATE ON statusRollup WHEN new.count = 0
BEGIN
  DELETE FROM statusRollup WHERE (orgId, grain, agreementId, month, doctorId, companyId, key)
    = (new.orgId, new.grain, new.agreementId, new.month, new.doctorId, new.companyId, new.key);
END;

CREATE TRIGGER pruneSubmissionRollup AFTER UPDATE ON submissionRollup WHEN new.count = 0
BEGIN
  DELETE FROM submissionRollup WHERE (orgId, grain, agreementId, month, doctorId, companyId, key)
    = (new.orgId, new.grain, new.agreementId, new.month, new.doctorId, new.companyId, new.key);
END;

CREATE TRIGGER pruneDueDateRollup AFTER UPDATE ON dueDateRollup WHEN new.count = 0
BEGIN
  DELETE FROM dueDateRollup WHERE (orgId, grain, agreementId, month, doctorId, companyId, key)
    = (new.orgId, new.grain, new.agreementId, new.month, new.doctorId, new.companyId, new.key);
END;

CREATE TRIGGER prunePaymentRollup AFTER UPDATE ON paymentRollup WHEN new.count = 0
BEGIN
  DELETE FROM paymentRollup WHERE (orgId, grain, agreementId, month, doctorId, companyId, key)
    = (new.orgId, new.grain, new.agreementId, new.month, new.doctorId, new.companyId, new.key);
END;

CREATE TRIGGER pruneReasonRollup AFTER UPDATE ON reasonRollup WHEN new.count = 0
BEGIN
  DELETE FROM reasonRollup WHERE (orgId, grain, agreementId, month, doctorId, companyId, key)
    = (new.orgId, new.grain, new.agreementId, new.month, new.doctorId, new.companyId, new.key);
END;

CREATE TRIGGER pruneItemRollup AFTER UPDATE ON itemRollup WHEN new.count = 0
BEGIN
  DELETE FROM itemRollup WHERE (orgId, grain, agreementId, month, doctorId, companyId, key)
    = (new.orgId, new.grain, new.agreementId, new.month, new.doctorId, new.companyId, new.key);
END;

CREATE TRIGGER pruneItemRejectionRollup AFTER UPDATE ON itemRejectionRollup WHEN new.count = 0
BEGIN
  DELETE FROM itemRejectionRollup WHERE (orgId, grain, agreementId, month, doctorId, companyId, key)
    = (new.orgId, new.grain, new.agreementId, new.month, new.doctorId, new.companyId, new.key);
END;

CREATE TRIGGER pruneItemPaymentRollup AFTER UPDATE ON itemPaymentRollup WHEN new.count = 0
BEGIN
  DELETE FROM itemPaymentRollup WHERE (orgId, grain, agreementId, month, doctorId, companyId, key)
    = (new.orgId, new.grain, new.agreementId, new.month, new.doctorId, new.companyId, new.key);
END;
