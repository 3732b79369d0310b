CREATE TABLE imports (
  company_id uuid NOT NULL DEFAULT current_company(),
  id uuid NOT NULL,
  filename text NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  first_day date NOT NULL,
  last_day date NOT NULL CHECK (last_day >= first_day),
  item_count int NOT NULL CHECK (item_count >= 0),
  amount numeric NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members
);
CREATE INDEX imports_by_time ON imports (company_id, created_at, id);
CALL keep_within_company('imports');

-- An import's items, which are stored and deleted a slice at a time. While their batch has an expiry, before the import
-- is saved and after it is undone, nobody sees them; once that has passed, they can be deleted.
CREATE TABLE import_batches (
  company_id uuid NOT NULL DEFAULT current_company() REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  import_id uuid NOT NULL,
  stored_share real NOT NULL DEFAULT 0,
  expires_at timestamptz,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX import_batches_by_import ON import_batches (company_id, import_id);
CREATE INDEX import_batches_hidden ON import_batches (company_id, id) WHERE expires_at IS NOT NULL;
CALL keep_within_company('import_batches');

ALTER TABLE items ADD FOREIGN KEY (company_id, batch_id) REFERENCES import_batches ON DELETE CASCADE;

-- What an import charged or left out, a row a day. It outlives the items, so editing one never lets it in again.
CREATE TABLE import_days (
  company_id uuid NOT NULL DEFAULT current_company(),
  import_id uuid NOT NULL,
  date date NOT NULL,
  charges json NOT NULL,
  PRIMARY KEY (company_id, import_id, date),
  FOREIGN KEY (company_id, import_id) REFERENCES imports ON DELETE CASCADE
);
CREATE INDEX import_days_by_date ON import_days (company_id, date);
CALL keep_within_company('import_days');

CREATE TABLE import_layouts (
  company_id uuid NOT NULL DEFAULT current_company() REFERENCES companies,
  layout text NOT NULL,
  answers jsonb NOT NULL,
  PRIMARY KEY (company_id, layout)
);
CALL keep_within_company('import_layouts');

CREATE TABLE import_holders (
  company_id uuid NOT NULL DEFAULT current_company(),
  holder text NOT NULL,
  driver_id uuid NOT NULL,
  PRIMARY KEY (company_id, holder),
  FOREIGN KEY (company_id, driver_id) REFERENCES members
);
CALL keep_within_company('import_holders');

CREATE TABLE charged_kinds (
  company_id uuid NOT NULL DEFAULT current_company(),
  driver_id uuid NOT NULL,
  kinds jsonb NOT NULL CHECK (kinds <@ '["fuel", "advance", "toll", "other"]'),
  PRIMARY KEY (company_id, driver_id),
  FOREIGN KEY (company_id, driver_id) REFERENCES members
);
CALL keep_within_company('charged_kinds');
