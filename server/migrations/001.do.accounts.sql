CREATE DOMAIN money_amount AS numeric(14, 2);
CREATE DOMAIN pay_rate AS numeric CHECK (VALUE >= 0 AND scale(VALUE) <= 4);

CREATE FUNCTION current_company() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('app.company_id', true), '')::uuid;

-- An instant inside JSON, spelled as JavaScript spells it.
CREATE FUNCTION iso(at timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- FORCE holds the table's owner to the policy too. A migration that rewrites rows lifts it while it does.
CREATE PROCEDURE keep_within_company(name regclass, company_column text DEFAULT 'company_id') LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', name);
  EXECUTE format('CREATE POLICY own_company ON %s USING (%I = current_company())', name, company_column);
END $$;

CREATE TABLE installation (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  sign_in_stand_in boolean NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  tries int NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  generation int NOT NULL DEFAULT 1,
  expires_at timestamptz NOT NULL
);

CREATE TABLE attempt_counts (
  key text PRIMARY KEY,
  count int NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  dot_number text,
  mc_number text,
  pay_week_starts_on int NOT NULL DEFAULT 1 CHECK (pay_week_starts_on BETWEEN 0 AND 6),
  average_mph int NOT NULL DEFAULT 55,
  dock_minutes int NOT NULL DEFAULT 60,
  other_stop_minutes int NOT NULL DEFAULT 20,
  mpg pay_rate,
  fuel_price pay_rate,
  other_cost_per_mile pay_rate,
  version int NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now()
);
CALL keep_within_company('companies', 'id');
CREATE POLICY listed_for_upkeep ON companies FOR SELECT USING (current_setting('app.upkeep', true) = 'on');

CREATE TABLE members (
  company_id uuid NOT NULL DEFAULT current_company() REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  full_name text NOT NULL,
  roles text[] NOT NULL CHECK (cardinality(roles) > 0 AND roles <@ ARRAY['driver', 'dispatcher', 'admin']),
  cdl_number text,
  cdl_expiry date,
  medical_expiry date,
  pay_terms jsonb,
  active boolean NOT NULL DEFAULT true,
  version int NOT NULL DEFAULT 1,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, user_id)
);
CREATE UNIQUE INDEX members_one_company_each ON members (user_id) WHERE active;
CALL keep_within_company('members');
CREATE POLICY own_membership ON members FOR SELECT
USING (active AND user_id = nullif(current_setting('app.user_id', true), '')::uuid);

CREATE FUNCTION enter_session(session_id uuid) RETURNS json LANGUAGE plpgsql AS $$
DECLARE
  person users;
  member members;
BEGIN
  SELECT users.* INTO person FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = session_id;
  IF NOT FOUND THEN RETURN NULL; END IF;
  PERFORM set_config('app.user_id', person.id::text, true);
  SELECT * INTO member FROM members WHERE user_id = person.id AND active;
  PERFORM set_config('app.company_id', coalesce(member.company_id::text, ''), true);
  RETURN json_build_object(
    'user', json_build_object('id', person.id, 'email', person.email),
    'member', CASE WHEN member.active THEN member END);
END $$;

CREATE TABLE invites (
  code char(6) PRIMARY KEY,
  company_id uuid NOT NULL DEFAULT current_company() REFERENCES companies,
  role text NOT NULL CHECK (role IN ('driver', 'dispatcher', 'admin')),
  created_by uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  used_by uuid,
  FOREIGN KEY (company_id, created_by) REFERENCES members,
  FOREIGN KEY (company_id, used_by) REFERENCES members
);
CALL keep_within_company('invites');
CREATE POLICY known_code ON invites FOR SELECT USING (code = current_setting('app.invite_code', true));
