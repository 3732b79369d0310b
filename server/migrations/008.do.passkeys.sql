CREATE TABLE passkeys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  credential_id text NOT NULL UNIQUE,
  public_key text NOT NULL,
  counter bigint NOT NULL,
  name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz
);
CREATE INDEX passkeys_by_user ON passkeys (user_id);

-- A challenge is signed, not stored, so asking for one writes nothing. It is recorded once it has been answered.
CREATE TABLE spent_challenges (
  id uuid PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
