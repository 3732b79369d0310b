-- A direct conversation holds its pair in id order. A trip's channel has the trip's id, and holds its driver first.
CREATE TABLE conversations (
  company_id uuid NOT NULL DEFAULT current_company() REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('direct', 'trip')),
  trip_id uuid,
  trip_reference text,
  first_member_id uuid,
  second_member_id uuid,
  message_count int NOT NULL DEFAULT 0,
  readers jsonb NOT NULL DEFAULT '{}',
  active_at timestamptz(3) NOT NULL DEFAULT now(),
  version int NOT NULL DEFAULT 1,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, first_member_id, second_member_id),
  FOREIGN KEY (company_id, trip_id) REFERENCES trips,
  FOREIGN KEY (company_id, first_member_id) REFERENCES members,
  FOREIGN KEY (company_id, second_member_id) REFERENCES members,
  CHECK (
    CASE kind
      WHEN 'direct' THEN first_member_id < second_member_id AND trip_id IS NULL
      ELSE trip_id = id AND trip_reference IS NOT NULL AND second_member_id IS NULL
    END IS TRUE)
);
CREATE INDEX conversations_by_activity ON conversations (company_id, active_at, id);
CREATE INDEX conversations_by_second_member ON conversations (company_id, second_member_id);
CALL keep_within_company('conversations');

CREATE TABLE messages (
  company_id uuid NOT NULL DEFAULT current_company(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL,
  seq int NOT NULL CHECK (seq > 0),
  sender_id uuid NOT NULL,
  client_id uuid NOT NULL,
  body text,
  attachment_key uuid,
  attachment_mime text,
  sent_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, conversation_id, sent_at),
  UNIQUE (company_id, sender_id, client_id),
  FOREIGN KEY (company_id, conversation_id) REFERENCES conversations,
  FOREIGN KEY (company_id, sender_id) REFERENCES members,
  CHECK (body IS NOT NULL OR attachment_key IS NOT NULL),
  CHECK ((attachment_key IS NULL) = (attachment_mime IS NULL))
);
CREATE INDEX messages_by_attachment ON messages (company_id, attachment_key) WHERE attachment_key IS NOT NULL;
CALL keep_within_company('messages');
