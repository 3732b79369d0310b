-- `id` is the storage key that records refer to. The bytes are on disk under `stored_as`, which no client chooses.
CREATE TABLE files (
  company_id uuid NOT NULL DEFAULT current_company() REFERENCES companies,
  id uuid NOT NULL,
  stored_as uuid NOT NULL,
  mime text NOT NULL CHECK (mime IN ('image/jpeg', 'image/png', 'application/pdf')),
  bytes int NOT NULL CHECK (bytes > 0),
  pages int NOT NULL CHECK (pages > 0),
  uploaded_by uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  discarded boolean NOT NULL DEFAULT false,
  -- When to discard the file if no record refers to it, or to erase it if it is discarded.
  review_at timestamptz DEFAULT now() + interval '30 days',
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, uploaded_by) REFERENCES members
);
CREATE INDEX files_to_review ON files (company_id, review_at) WHERE review_at IS NOT NULL;
CALL keep_within_company('files');

CREATE TABLE documents (
  company_id uuid NOT NULL DEFAULT current_company() REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  owner_type text NOT NULL CHECK (owner_type IN ('driver', 'truck', 'trailer', 'company')),
  owner_id uuid NOT NULL CHECK (owner_type <> 'company' OR owner_id = company_id),
  trip_id uuid,
  doc_type text NOT NULL
    CHECK (doc_type IN ('cdl', 'medical', 'registration', 'insurance', 'inspection', 'ifta', 'bol', 'pod', 'other')),
  storage_key uuid NOT NULL,
  mime text NOT NULL,
  pages int NOT NULL CHECK (pages > 0),
  expiry date,
  uploaded_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  version int NOT NULL DEFAULT 1,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, trip_id) REFERENCES trips,
  FOREIGN KEY (company_id, storage_key) REFERENCES files,
  FOREIGN KEY (company_id, uploaded_by) REFERENCES members
);
CREATE INDEX documents_by_age ON documents (company_id, created_at, id);
CREATE INDEX documents_by_trip ON documents (company_id, trip_id);
CREATE INDEX documents_by_owner ON documents (company_id, owner_id);
CREATE INDEX documents_by_uploader ON documents (company_id, uploaded_by);
CREATE INDEX documents_by_file ON documents (company_id, storage_key);
CREATE INDEX documents_by_expiry ON documents (company_id, expiry) WHERE expiry IS NOT NULL;
CALL keep_within_company('documents');

-- However a record lets go of a file, the next sweep looks at it. The argument names the column that holds the key.
CREATE FUNCTION release_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE files SET review_at = now() WHERE company_id = OLD.company_id AND id = (to_jsonb(OLD) ->> TG_ARGV[0])::uuid;
  RETURN NULL;
END $$;
CREATE TRIGGER release_file AFTER DELETE OR UPDATE OF storage_key ON documents
  FOR EACH ROW EXECUTE FUNCTION release_file('storage_key');
CREATE TRIGGER release_file AFTER DELETE OR UPDATE OF receipt_key ON items
  FOR EACH ROW WHEN (OLD.receipt_key IS NOT NULL) EXECUTE FUNCTION release_file('receipt_key');
