-- Each list index starts with the list's sort order and then covers its filters and amounts.

CREATE INDEX guidesByServiceDate
  ON guides (orgId, serviceDate, id, agreementId, doctorId, companyId, billedTotal, searchText);
CREATE INDEX guidesByDoctor ON guides (doctorId, serviceDate, id, orgId, agreementId, companyId);
CREATE INDEX guidesByAgreement ON guides (agreementId, serviceDate, id, orgId, companyId);
CREATE INDEX guidesByCompany ON guides (companyId, serviceDate, id, orgId);
CREATE INDEX activeGuidesByServiceDate
  ON guides (orgId, serviceDate, id, status, dueDate, agreementId, doctorId, companyId, billedTotal)
  WHERE status <> 'paid' AND status <> 'closed';

CREATE INDEX guidesBySubmission
  ON guides (orgId, submittedOn, id, agreementId, doctorId, companyId,
    billedTotal, rejectedTotal, recoveredTotal, openTotal);
CREATE INDEX guidesByDoctorAndSubmission
  ON guides (doctorId, submittedOn, id, orgId, agreementId, companyId);
CREATE INDEX openGuidesBySubmission
  ON guides (orgId, submittedOn, id, dueDate, agreementId, doctorId, companyId, openTotal)
  WHERE openTotal > 0;
CREATE INDEX wonUnpaidGuidesBySubmission
  ON guides (orgId, submittedOn, id, agreementId, doctorId, companyId, wonUnpaidTotal)
  WHERE wonUnpaidTotal > 0;

CREATE INDEX paymentsByDate
  ON payments (orgId, paidOn, id, agreementId, doctorId, companyId,
    amount, previousPaidOn, submittedOn, guideId, voidedAt)
  WHERE voidedAt IS NULL;
CREATE INDEX paymentsByDoctor ON payments (doctorId, paidOn, id, orgId, agreementId, companyId)
  WHERE voidedAt IS NULL;
CREATE INDEX repeatPaymentsByDate
  ON payments (orgId, paidOn, previousPaidOn, agreementId, doctorId, companyId, voidedAt)
  WHERE voidedAt IS NULL AND previousPaidOn IS NOT NULL;

CREATE INDEX rejectionsByDeadline
  ON rejections (orgId, disputeDeadline, id, state, submittedOn,
    agreementId, doctorId, companyId, reasonKey);
CREATE INDEX rejectionsByState
  ON rejections (orgId, state, disputeDeadline, id, submittedOn,
    agreementId, doctorId, companyId, amount, reasonKey);
CREATE INDEX rejectionsBySubmission
  ON rejections (orgId, submittedOn, state, agreementId, doctorId, companyId, amount, reasonKey);
CREATE INDEX rejectionsByReason ON rejections (orgId, reasonKey) WHERE reasonText <> '';

CREATE VIRTUAL TABLE guideSearch USING fts5 (
  searchText, content = guides, content_rowid = id, tokenize = trigram, detail = none, columnsize = 0
);

CREATE TRIGGER indexInsertedGuide AFTER INSERT ON guides
BEGIN
  INSERT INTO guideSearch (rowid, searchText) VALUES (new.id, new.searchText);
END;

CREATE TRIGGER indexUpdatedGuide AFTER UPDATE OF searchText ON guides
WHEN new.searchText <> old.searchText
BEGIN
  INSERT INTO guideSearch (guideSearch, rowid, searchText) VALUES ('delete', old.id, old.searchText);
  INSERT INTO guideSearch (rowid, searchText) VALUES (new.id, new.searchText);
END;

CREATE TRIGGER unindexDeletedGuide AFTER DELETE ON guides
BEGIN
  INSERT INTO guideSearch (guideSearch, rowid, searchText) VALUES ('delete', old.id, old.searchText);
END;
