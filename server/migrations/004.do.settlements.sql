CREATE TABLE settlements (
  company_id uuid NOT NULL DEFAULT current_company() REFERENCES companies,
  id uuid NOT NULL,
  number int NOT NULL CHECK (number > 0),
  driver_id uuid NOT NULL,
  created_by uuid NOT NULL,
  period_start date NOT NULL,
  period_end date NOT NULL CHECK (period_end >= period_start),
  status text NOT NULL CHECK (status IN ('draft', 'issued', 'disputed', 'approved', 'paid')),
  revision int NOT NULL DEFAULT 1,
  self_issued boolean NOT NULL DEFAULT false,
  gross money_amount NOT NULL DEFAULT 0 CHECK (gross >= 0),
  deductions money_amount NOT NULL DEFAULT 0 CHECK (deductions >= 0),
  net money_amount NOT NULL DEFAULT 0 CHECK (net = gross - deductions),
  amount_due money_amount NOT NULL DEFAULT 0 CHECK (amount_due = greatest(net, 0)),
  -- Sums of the escrow and carry_forward lines, so that a balance never has to read items.
  escrow_change money_amount NOT NULL DEFAULT 0,
  carried_in money_amount NOT NULL DEFAULT 0 CHECK (carried_in >= 0),
  dispute_note text CHECK (status <> 'disputed' OR dispute_note IS NOT NULL),
  disputed_line_ids jsonb NOT NULL DEFAULT '[]',
  paid_on date CHECK ((status = 'paid') = (paid_on IS NOT NULL)),
  reference text,
  -- The day that decides which year's totals hold this settlement.
  counted_on date GENERATED ALWAYS AS (
    CASE WHEN status = 'approved' AND amount_due = 0 THEN period_end ELSE paid_on END
  ) STORED,
  -- Copies, so that the settlement reads the same whatever later happens to what they were taken from.
  driver_name text NOT NULL,
  company jsonb NOT NULL DEFAULT '{}',
  trips jsonb NOT NULL DEFAULT '[]',
  escrow_balance money_amount NOT NULL DEFAULT 0,
  year_to_date jsonb NOT NULL DEFAULT '{}',
  history jsonb NOT NULL DEFAULT '[]',
  version int NOT NULL DEFAULT 1,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  FOREIGN KEY (company_id, driver_id) REFERENCES members,
  FOREIGN KEY (company_id, created_by) REFERENCES members
);
CREATE INDEX settlements_by_period ON settlements (company_id, period_end, number) INCLUDE (status, net);
CREATE INDEX settlements_by_status ON settlements (company_id, status, period_end, number);
-- Balances add up a driver's whole history, which this lets them do without reading the wide rows.
CREATE INDEX settlements_by_driver ON settlements (company_id, driver_id, period_end, number)
  INCLUDE (id, status, counted_on, gross, deductions, net, amount_due, escrow_change, carried_in);
CALL keep_within_company('settlements');

ALTER TABLE trips ADD FOREIGN KEY (company_id, settlement_id) REFERENCES settlements;

CREATE TABLE recurring_items (
  company_id uuid NOT NULL DEFAULT current_company(),
  id uuid NOT NULL,
  driver_id uuid NOT NULL,
  kind text NOT NULL,
  amount money_amount NOT NULL CHECK (amount <> 0),
  memo text,
  every text NOT NULL CHECK (every IN ('week', 'month')),
  starts_on date NOT NULL,
  ends_on date,
  cap money_amount CHECK (cap > 0),
  yielded_count int NOT NULL DEFAULT 0,
  yielded_total money_amount NOT NULL DEFAULT 0,
  version int NOT NULL DEFAULT 1,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, driver_id) REFERENCES members,
  CHECK (kind <> 'escrow' OR amount < 0)
);
CREATE INDEX recurring_items_by_driver ON recurring_items (company_id, driver_id);
CALL keep_within_company('recurring_items');

CREATE TABLE items (
  company_id uuid NOT NULL DEFAULT current_company(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  driver_id uuid NOT NULL,
  settlement_id uuid,
  trip_id uuid,
  recurring_id uuid,
  batch_id uuid,
  kind text NOT NULL CHECK (kind IN (
    'fuel', 'advance', 'insurance', 'escrow', 'toll', 'bonus', 'other', 'empty_miles', 'fuel_surcharge', 'stop_pay',
    'detention', 'layover', 'cancellation', 'reimbursement', 'adjustment', 'carry_forward'
  )),
  amount money_amount NOT NULL,
  date date NOT NULL,
  memo text,
  quantity numeric,
  rate numeric,
  receipt_key uuid,
  source text NOT NULL DEFAULT 'entered'
    CHECK (source IN ('entered', 'claim', 'import', 'recurring', 'carried', 'trip_extra', 'typed')),
  status text NOT NULL DEFAULT 'accepted' CHECK (status IN ('claimed', 'accepted', 'rejected')),
  rejection_note text,
  version int NOT NULL DEFAULT 1,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, driver_id) REFERENCES members,
  FOREIGN KEY (company_id, settlement_id) REFERENCES settlements,
  FOREIGN KEY (company_id, trip_id) REFERENCES trips,
  CHECK (status = 'accepted' OR (source = 'claim' AND settlement_id IS NULL)),
  CHECK (source NOT IN ('trip_extra', 'typed') OR settlement_id IS NOT NULL),
  CHECK ((source = 'carried') = (kind = 'carry_forward'))
);
CREATE INDEX items_by_date ON items (company_id, date, id);
CREATE INDEX items_by_driver ON items (company_id, driver_id, date, id);
CREATE INDEX items_waiting ON items (company_id, driver_id, date, id) WHERE settlement_id IS NULL;
CREATE INDEX items_by_settlement ON items (company_id, settlement_id) WHERE settlement_id IS NOT NULL;
CREATE INDEX items_by_trip ON items (company_id, trip_id) WHERE trip_id IS NOT NULL;
CREATE INDEX items_refunding_escrow ON items (company_id, driver_id) WHERE kind = 'escrow' AND amount > 0;
CREATE INDEX items_by_batch ON items (company_id, batch_id, settlement_id) WHERE batch_id IS NOT NULL;
CREATE INDEX items_by_receipt ON items (company_id, receipt_key) WHERE receipt_key IS NOT NULL;
CALL keep_within_company('items');
