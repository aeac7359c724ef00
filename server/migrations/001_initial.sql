-- Money is integer cents, a date is YYYY-MM-DD and a timestamp is ISO 8601 in UTC.
-- `id` is the internal key; `uuid` is the id that the API exposes.

CREATE TABLE users (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  -- Google's `sub` claim. Null after the account is deleted.
  subject TEXT UNIQUE,
  email TEXT NOT NULL,
  name TEXT NOT NULL
) STRICT;

CREATE TABLE sessions (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  userId INTEGER NOT NULL REFERENCES users,
  sessionHash TEXT NOT NULL UNIQUE,
  sessionExpiresAt TEXT NOT NULL,
  refreshHash TEXT NOT NULL UNIQUE,
  refreshExpiresAt TEXT NOT NULL,
  -- SHA-256 of the refresh token and request id that created this session. Null after its first use.
  retryHash TEXT UNIQUE
) STRICT;

CREATE TABLE organizations (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  taxId TEXT,
  currency TEXT NOT NULL,
  timeZone TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE members (
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  userId INTEGER NOT NULL REFERENCES users,
  role TEXT NOT NULL CHECK (role IN ('owner', 'staff')),
  joinedAt TEXT NOT NULL,
  PRIMARY KEY (orgId, userId)
) STRICT, WITHOUT ROWID;
CREATE INDEX membersByUser ON members (userId);

CREATE TABLE companies (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  name TEXT NOT NULL,
  taxId TEXT,
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  UNIQUE (orgId, uuid)
) STRICT;

CREATE TABLE doctors (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  companyId INTEGER REFERENCES companies,
  name TEXT NOT NULL,
  registryNumber TEXT NOT NULL,
  specialty TEXT,
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  UNIQUE (orgId, uuid)
) STRICT;

CREATE TABLE agreements (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  payerName TEXT NOT NULL,
  payerCode TEXT,
  paymentTermDays INTEGER NOT NULL CHECK (paymentTermDays >= 0),
  disputeTermDays INTEGER NOT NULL CHECK (disputeTermDays > 0),
  columnMap TEXT,
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  UNIQUE (orgId, uuid)
) STRICT;

CREATE TABLE attachments (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  mediaKey TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL CHECK (kind = 'guidePhoto'),
  extraction TEXT,
  extractionStatus TEXT NOT NULL CHECK (extractionStatus IN ('pending', 'done', 'failed')),
  createdAt TEXT NOT NULL,
  UNIQUE (orgId, uuid)
) STRICT;

CREATE TABLE guides (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  agreementId INTEGER NOT NULL REFERENCES agreements,
  doctorId INTEGER NOT NULL REFERENCES doctors,
  companyId INTEGER REFERENCES companies,
  attachmentId INTEGER REFERENCES attachments,
  number TEXT NOT NULL,
  payerNumber TEXT,
  patientName TEXT NOT NULL,
  patientCard TEXT,
  serviceDate TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('manual', 'photo', 'import')),
  createdBy INTEGER NOT NULL REFERENCES users,
  -- Normalized copies for statement matching and search.
  numberKey TEXT NOT NULL,
  payerNumberKey TEXT,
  searchText TEXT NOT NULL,
  -- The remaining columns are written only by saveLedger.
  submittedAt TEXT,
  submittedOn TEXT,
  dueDate TEXT,
  status TEXT NOT NULL DEFAULT 'draft',
  billedTotal INTEGER NOT NULL DEFAULT 0 CHECK (billedTotal >= 0),
  receivedTotal INTEGER NOT NULL DEFAULT 0 CHECK (receivedTotal >= 0),
  rejectedTotal INTEGER NOT NULL DEFAULT 0 CHECK (rejectedTotal BETWEEN 0 AND billedTotal),
  recoveredTotal INTEGER NOT NULL DEFAULT 0 CHECK (recoveredTotal BETWEEN 0 AND rejectedTotal),
  wonUnpaidTotal INTEGER NOT NULL DEFAULT 0 CHECK (wonUnpaidTotal BETWEEN 0 AND recoveredTotal),
  openTotal INTEGER NOT NULL DEFAULT 0
    CHECK (openTotal = max(0, billedTotal - receivedTotal - rejectedTotal)),
  version INTEGER NOT NULL DEFAULT 0,
  updatedAt TEXT NOT NULL,
  CHECK ((status = 'draft') = (submittedOn IS NULL)),
  UNIQUE (orgId, uuid),
  -- numberKey is a function of number, so this also makes number unique per agreement.
  UNIQUE (agreementId, numberKey, number)
) STRICT;
CREATE INDEX guidesByPayerNumber ON guides (agreementId, payerNumberKey)
  WHERE payerNumberKey IS NOT NULL;
CREATE INDEX guidesByAttachment ON guides (attachmentId) WHERE attachmentId IS NOT NULL;

CREATE TABLE guideItems (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  guideId INTEGER NOT NULL REFERENCES guides ON DELETE CASCADE,
  position INTEGER NOT NULL,
  procedureCode TEXT NOT NULL,
  description TEXT NOT NULL,
  quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 999),
  unitPrice INTEGER NOT NULL CHECK (unitPrice >= 0),
  total INTEGER NOT NULL GENERATED ALWAYS AS (quantity * unitPrice),
  rejectedTotal INTEGER NOT NULL DEFAULT 0 CHECK (rejectedTotal BETWEEN 0 AND total)
) STRICT;
CREATE INDEX guideItemsByGuide ON guideItems (guideId, procedureCode);

-- The description and price that each procedure last had under each agreement.
CREATE TABLE procedurePrices (
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  procedureCode TEXT NOT NULL,
  agreementId INTEGER NOT NULL REFERENCES agreements ON DELETE CASCADE,
  description TEXT NOT NULL,
  unitPrice INTEGER NOT NULL,
  usedAt TEXT NOT NULL,
  PRIMARY KEY (orgId, procedureCode, agreementId)
) STRICT, WITHOUT ROWID;

CREATE TABLE guideEvents (
  id INTEGER PRIMARY KEY,
  guideId INTEGER NOT NULL REFERENCES guides ON DELETE CASCADE,
  type TEXT NOT NULL,
  status TEXT NOT NULL,
  amount INTEGER,
  reason TEXT,
  authorId INTEGER NOT NULL REFERENCES users,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX guideEventsByGuide ON guideEvents (guideId);

CREATE TABLE notes (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  guideId INTEGER NOT NULL REFERENCES guides ON DELETE CASCADE,
  authorId INTEGER NOT NULL REFERENCES users,
  text TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  UNIQUE (orgId, uuid)
) STRICT;
CREATE INDEX notesByGuide ON notes (guideId);

CREATE TABLE payments (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  guideId INTEGER NOT NULL REFERENCES guides ON DELETE CASCADE,
  -- Copied from the guide, so that lists and totals need no join.
  agreementId INTEGER NOT NULL,
  doctorId INTEGER NOT NULL,
  companyId INTEGER,
  submittedOn TEXT NOT NULL,
  sequence INTEGER NOT NULL,
  amount INTEGER NOT NULL CHECK (amount > 0),
  paidOn TEXT NOT NULL,
  -- The date of the guide's preceding payment, if any. Written only by saveLedger.
  previousPaidOn TEXT,
  reference TEXT,
  markedAsRecovery INTEGER NOT NULL CHECK (markedAsRecovery IN (0, 1)),
  -- JSON array of {procedureCode, amount}, one for each statement line.
  parts TEXT NOT NULL,
  importBatchId INTEGER REFERENCES importBatches,
  createdAt TEXT NOT NULL,
  voidedAt TEXT,
  voidReason TEXT,
  UNIQUE (orgId, uuid)
) STRICT;
CREATE INDEX paymentsByGuide ON payments (guideId);
CREATE INDEX paymentsByBatch ON payments (importBatchId) WHERE importBatchId IS NOT NULL;

CREATE TABLE paymentShares (
  itemId INTEGER NOT NULL REFERENCES guideItems ON DELETE CASCADE,
  paymentId INTEGER NOT NULL REFERENCES payments ON DELETE CASCADE,
  amount INTEGER NOT NULL CHECK (amount > 0),
  PRIMARY KEY (paymentId, itemId)
) STRICT, WITHOUT ROWID;
CREATE INDEX paymentSharesByItem ON paymentShares (itemId);

CREATE TABLE rejections (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  guideId INTEGER NOT NULL REFERENCES guides ON DELETE CASCADE,
  -- Copied from the guide, so that lists and totals need no join.
  agreementId INTEGER NOT NULL,
  doctorId INTEGER NOT NULL,
  companyId INTEGER,
  submittedOn TEXT NOT NULL,
  sequence INTEGER NOT NULL,
  itemId INTEGER REFERENCES guideItems ON DELETE SET NULL,
  procedureCode TEXT,
  amount INTEGER NOT NULL CHECK (amount > 0),
  reasonCode TEXT,
  reasonText TEXT NOT NULL,
  reasonKey TEXT NOT NULL,
  rejectedOn TEXT NOT NULL,
  disputeDeadline TEXT NOT NULL,
  acceptedAt TEXT,
  -- Written only by saveLedger.
  state TEXT NOT NULL DEFAULT 'pending',
  importBatchId INTEGER REFERENCES importBatches,
  createdAt TEXT NOT NULL,
  voidedAt TEXT,
  voidReason TEXT,
  UNIQUE (orgId, uuid)
) STRICT;
CREATE INDEX rejectionsByGuide ON rejections (guideId);
CREATE INDEX rejectionsByItem ON rejections (itemId) WHERE itemId IS NOT NULL;
CREATE INDEX rejectionsByBatch ON rejections (importBatchId) WHERE importBatchId IS NOT NULL;

CREATE TABLE disputes (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  guideId INTEGER NOT NULL REFERENCES guides ON DELETE CASCADE,
  rejectionId INTEGER NOT NULL REFERENCES rejections ON DELETE CASCADE,
  argument TEXT NOT NULL,
  claimedAmount INTEGER NOT NULL CHECK (claimedAmount > 0),
  status TEXT NOT NULL CHECK (status IN ('open', 'won', 'partial', 'lost')),
  recoveredAmount INTEGER NOT NULL CHECK (recoveredAmount BETWEEN 0 AND claimedAmount),
  filedOn TEXT NOT NULL,
  closedOn TEXT,
  withdrawnAt TEXT,
  UNIQUE (orgId, uuid)
) STRICT;
CREATE INDEX disputesByGuide ON disputes (guideId);
CREATE INDEX disputesByRejection ON disputes (rejectionId);

CREATE TRIGGER copyGuideReferences AFTER UPDATE OF agreementId, doctorId, companyId ON guides
BEGIN
  UPDATE payments
  SET agreementId = new.agreementId, doctorId = new.doctorId, companyId = new.companyId
  WHERE guideId = new.id;
  UPDATE rejections
  SET agreementId = new.agreementId, doctorId = new.doctorId, companyId = new.companyId
  WHERE guideId = new.id;
END;

CREATE TRIGGER moveDisputeDeadlines AFTER UPDATE OF disputeTermDays ON agreements
WHEN new.disputeTermDays <> old.disputeTermDays
BEGIN
  UPDATE rejections SET disputeDeadline = date(rejectedOn, new.disputeTermDays || ' days')
  WHERE orgId = new.orgId AND agreementId = new.id;
END;
