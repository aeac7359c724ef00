CREATE TABLE invites (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  orgId INTEGER NOT NULL REFERENCES organizations ON DELETE CASCADE,
  email TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('owner', 'staff')),
  status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'revoked')),
  -- SHA-256 of the code, which only the mail contains.
  codeHash TEXT NOT NULL UNIQUE,
  expiresAt TEXT NOT NULL,
  UNIQUE (orgId, uuid)
) STRICT;
CREATE UNIQUE INDEX pendingInvitesByEmail ON invites (orgId, email) WHERE status = 'pending';

-- Has rows while the database file may still hold the bytes of a deleted organization.
CREATE TABLE pendingPurges (id INTEGER PRIMARY KEY) STRICT;

-- The deleted organizations whose media directory may still exist.
CREATE TABLE pendingMediaDeletions (orgUuid TEXT PRIMARY KEY) STRICT;

CREATE TRIGGER requestPurge AFTER DELETE ON organizations
BEGIN
  INSERT INTO pendingPurges (id) VALUES (NULL);
  INSERT OR IGNORE INTO pendingMediaDeletions (orgUuid) VALUES (old.uuid);
END;
