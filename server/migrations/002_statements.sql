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
  -- Null until the batch has been run.
  paidOn TEXT,
  createdBy INTEGER NOT NULL REFERENCES users,
  createdAt TEXT NOT NULL,
  appliedBy INTEGER REFERENCES users,
  appliedAt TEXT,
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
  guideNumber TEXT NOT NULL,
  patientName TEXT,
  procedureCode TEXT,
  paidAmount INTEGER NOT NULL,
  rejectedAmount INTEGER NOT NULL,
  reasonCode TEXT,
  reasonText TEXT,
  paidOn TEXT,
  unclear INTEGER NOT NULL CHECK (unclear IN (0, 1)),
  decision TEXT NOT NULL DEFAULT '{}',
  matchGuideId INTEGER REFERENCES guides ON DELETE SET NULL,
  result TEXT NOT NULL,
  difference TEXT,
  hold TEXT
) STRICT;
CREATE INDEX importLinesByBatch ON importLines (batchId);
CREATE INDEX importLinesByGuide ON importLines (matchGuideId) WHERE matchGuideId IS NOT NULL;
CREATE INDEX heldImportLines ON importLines (batchId) WHERE hold IS NOT NULL;
