CREATE TABLE trailers (
  company_id uuid NOT NULL DEFAULT current_company() REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  unit text NOT NULL,
  vin char(17),
  plate text,
  plate_state char(2),
  registration_expiry date,
  active boolean NOT NULL DEFAULT true,
  version int NOT NULL DEFAULT 1,
  PRIMARY KEY (company_id, id)
);
CREATE UNIQUE INDEX trailers_unit ON trailers (company_id, lower(unit)) WHERE active;
CALL keep_within_company('trailers');

CREATE TABLE trucks (
  LIKE trailers INCLUDING ALL,
  inspection_expiry date,
  FOREIGN KEY (company_id) REFERENCES companies
);
CALL keep_within_company('trucks');
