CREATE TABLE importBatches (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  agreementId INTEGER NOT NULL REFERENCES agreements ON DELETE CASCADE,
  fileName TEXT NOT NULL,
  -- SHA-256 of the file's bytes.
  fileHash TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'preview' CHECK (status IN ('preview', 'applied', 'discarded')),
  columns TEXT NOT NULL,
  columnMap TEXT NOT NULL,
  preview TEXT NOT NULL,
  -- JSON BatchSummary, rewritten after every change to the batch's lines.
  summary TEXT NOT NULL DEFAULT '{}',
  -- Null until the batch has been run.
  paidOn TEXT,
  createdBy INTEGER NOT NULL REFERENCES users,
  createdAt TEXT NOT NULL,
  appliedBy INTEGER REFERENCES users,
  appliedAt TEXT,
  discardedBy INTEGER REFERENCES users,
  discardedAt TEXT,
  UNIQUE (orgId, uuid)
) STRICT;
CREATE UNIQUE INDEX importBatchesByAppliedFile ON importBatches (agreementId, fileHash)
  WHERE status = 'applied';

CREATE TABLE importFiles (
  batchId INTEGER PRIMARY KEY REFERENCES importBatches ON DELETE CASCADE,
  content BLOB NOT NULL
) STRICT;

CREATE TABLE importLines (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  batchId INTEGER NOT NULL REFERENCES importBatches ON DELETE CASCADE,
  rowNumber INTEGER NOT NULL,
  guideNumber TEXT NOT NULL,
  patientName TEXT,
  procedureCode TEXT,
  paidAmount INTEGER NOT NULL,
  rejectedAmount INTEGER NOT NULL,
  reasonCode TEXT,
  reasonText TEXT,
  paidOn TEXT,
  unclear INTEGER NOT NULL CHECK (unclear IN (0, 1)),
  searchText TEXT NOT NULL,
  -- JSON LineDecision.
  decision TEXT NOT NULL DEFAULT '{}',
  -- 1 once the line has been posted, or ignored in an applied batch. It is never evaluated again.
  settled INTEGER NOT NULL DEFAULT 0 CHECK (settled IN (0, 1)),
  -- The remaining columns are the line's LineOutcome.
  groupNumber INTEGER NOT NULL,
  matchGuideId INTEGER REFERENCES guides ON DELETE SET NULL,
  companyId INTEGER,
  result TEXT NOT NULL,
  difference TEXT,
  hold TEXT,
  releasable INTEGER NOT NULL CHECK (releasable IN (0, 1)),
  openAmount INTEGER NOT NULL,
  entryCount INTEGER NOT NULL,
  effectivePaid INTEGER NOT NULL,
  effectiveRejected INTEGER NOT NULL,
  paymentCount INTEGER NOT NULL,
  rejectionCount INTEGER NOT NULL,
  CHECK (hold IS NULL OR settled = 0)
) STRICT;
CREATE INDEX importLinesByBatch ON importLines (batchId, groupNumber);
CREATE INDEX importLinesByGuide ON importLines (matchGuideId, batchId) WHERE matchGuideId IS NOT NULL;
CREATE INDEX importLinesByCompany ON importLines (companyId, batchId) WHERE companyId IS NOT NULL;
CREATE INDEX heldImportLines ON importLines (batchId) WHERE hold IS NOT NULL;

CREATE TRIGGER copyGuideCompanyToLines AFTER UPDATE OF companyId ON guides
WHEN new.companyId IS NOT old.companyId
BEGIN
  UPDATE importLines SET companyId = new.companyId WHERE matchGuideId = new.id;
END;

CREATE TABLE importSkippedRows (
  batchId INTEGER NOT NULL REFERENCES importBatches ON DELETE CASCADE,
  rowNumber INTEGER NOT NULL,
  reason TEXT NOT NULL CHECK (reason IN ('title', 'header', 'total', 'heading')),
  text TEXT NOT NULL,
  PRIMARY KEY (batchId, rowNumber)
) STRICT, WITHOUT ROWID;
