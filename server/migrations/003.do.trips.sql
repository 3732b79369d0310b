CREATE TABLE trips (
  company_id uuid NOT NULL DEFAULT current_company() REFERENCES companies,
  id uuid NOT NULL,
  reference text NOT NULL,
  driver_id uuid,
  truck_id uuid,
  trailer_id uuid,
  status text NOT NULL CHECK (status IN ('planned', 'in_progress', 'delivered', 'cancelled')),
  rate_type text CHECK (rate_type IN ('flat', 'per_mile', 'percent')),
  rate pay_rate,
  line_haul money_amount,
  empty_rate pay_rate,
  surcharge_rate pay_rate,
  stop_rate pay_rate,
  detention_rate pay_rate,
  detention_free_minutes int,
  entered_terms jsonb NOT NULL DEFAULT '[]',
  hours_left jsonb,
  loaded_miles int NOT NULL CHECK (loaded_miles BETWEEN 0 AND 9999),
  empty_miles int NOT NULL CHECK (empty_miles BETWEEN 0 AND 9999),
  earnings money_amount NOT NULL,
  extras jsonb NOT NULL DEFAULT '[]',
  total_pay money_amount NOT NULL,
  pickup_at timestamptz NOT NULL,
  pickup_on date NOT NULL,
  search_text text NOT NULL,
  delivered_on date,
  settlement_id uuid,
  version int NOT NULL DEFAULT 1,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, driver_id) REFERENCES members,
  FOREIGN KEY (company_id, truck_id) REFERENCES trucks,
  FOREIGN KEY (company_id, trailer_id) REFERENCES trailers,
  CHECK (status IN ('planned', 'cancelled') OR driver_id IS NOT NULL),
  CHECK ((status = 'delivered') = (delivered_on IS NOT NULL)),
  CHECK (settlement_id IS NULL OR status = 'delivered')
);
CREATE INDEX trips_by_pickup ON trips (company_id, pickup_at, id);
CREATE INDEX trips_by_status ON trips (company_id, status, pickup_at, id);
CREATE INDEX trips_by_driver ON trips (company_id, driver_id, pickup_at, id);
CREATE INDEX trips_unsettled ON trips (company_id, driver_id, delivered_on) WHERE status = 'delivered' AND settlement_id IS NULL;
CREATE INDEX trips_by_settlement ON trips (company_id, settlement_id) WHERE settlement_id IS NOT NULL;
CALL keep_within_company('trips');

CREATE TABLE stops (
  company_id uuid NOT NULL DEFAULT current_company(),
  id uuid NOT NULL,
  trip_id uuid NOT NULL,
  seq int NOT NULL,
  type text NOT NULL CHECK (type IN ('pickup', 'delivery', 'fuel', 'other')),
  address text NOT NULL,
  lat double precision,
  lng double precision,
  time_zone text,
  appt_from timestamptz NOT NULL,
  appt_to timestamptz NOT NULL CHECK (appt_to >= appt_from),
  arrived_at timestamptz,
  departed_at timestamptz CHECK (departed_at IS NULL OR (arrived_at IS NOT NULL AND departed_at >= arrived_at)),
  arrival_corrected boolean NOT NULL DEFAULT false,
  departure_corrected boolean NOT NULL DEFAULT false,
  notes text,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, trip_id, seq),
  FOREIGN KEY (company_id, trip_id) REFERENCES trips
);
CALL keep_within_company('stops');

CREATE TABLE loads (
  company_id uuid NOT NULL DEFAULT current_company(),
  id uuid NOT NULL,
  trip_id uuid NOT NULL,
  seq int NOT NULL,
  commodity text NOT NULL,
  weight_lb int NOT NULL,
  pieces int,
  broker_ref text,
  PRIMARY KEY (company_id, trip_id, seq),
  FOREIGN KEY (company_id, trip_id) REFERENCES trips
);
CALL keep_within_company('loads');

-- One row for each word that finds a trip. Under row-level security LIKE uses no index, but a range of terms does.
CREATE TABLE trip_terms (
  company_id uuid NOT NULL DEFAULT current_company(),
  term text COLLATE "C" NOT NULL,
  pickup_at timestamptz NOT NULL,
  trip_id uuid NOT NULL,
  PRIMARY KEY (company_id, term, pickup_at, trip_id),
  FOREIGN KEY (company_id, trip_id) REFERENCES trips
);
CALL keep_within_company('trip_terms');

CREATE TABLE trip_events (
  company_id uuid NOT NULL DEFAULT current_company(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  trip_id uuid NOT NULL,
  trip_version int NOT NULL,
  member_id uuid NOT NULL,
  action text NOT NULL,
  details jsonb NOT NULL DEFAULT '{}',
  recorded_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, trip_id, id),
  FOREIGN KEY (company_id, trip_id) REFERENCES trips,
  FOREIGN KEY (company_id, member_id) REFERENCES members
);
CALL keep_within_company('trip_events');
