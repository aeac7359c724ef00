-- A patient is a name, an agreement and a card. Deriving the key from the guide means that a corrected
-- or deleted guide leaves no name behind. searchText starts with the normalized patient name.
ALTER TABLE guides ADD COLUMN patientKey TEXT GENERATED ALWAYS AS (
  rtrim(substr(searchText, 1, length(patientName)))
    || char(9) || agreementId || char(9) || coalesce(patientCard, '')
) VIRTUAL;

CREATE INDEX guidesByPatient ON guides (orgId, patientKey);
