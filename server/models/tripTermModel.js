import sql from 'sql-template-tag';
import { searchTerms, searchText } from '#rules/tripSearch';

/** A word that begins this many terms is common, and is counted no further. */
const COMMON_COUNT = 200;

// No letter or digit sorts after this, so it closes the range of terms that begin with a word.
const LAST_CHARACTER = '\u{10FFFF}';

export const beginsWith = (word) => sql`term >= ${word} AND term < ${word + LAST_CHARACTER}`;

export const insertTripTerms = (db, trip) =>
  db.many(sql`
    INSERT INTO trip_terms (term, pickup_at, trip_id)
    SELECT unnest(${searchTerms(trip)}::text[]), ${trip.pickup_at}, ${trip.id}`);

export async function replaceTripTerms(db, before, after) {
  if (before.pickup_at === after.pickup_at && searchText(before) === searchText(after)) return;
  await db.many(sql`
    DELETE FROM trip_terms WHERE company_id = current_company()
      AND term = ANY (${searchTerms(before)}) AND pickup_at = ${before.pickup_at} AND trip_id = ${before.id}`);
  await insertTripTerms(db, after);
}

/** The word that should find the fewest trips, and `only_term` if all that it finds share one term. */
export function findRarestWord(db, words) {
  const ends = words.map((word) => word + LAST_CHARACTER);
  const matches = sql`FROM trip_terms WHERE company_id = current_company() AND term >= word AND term < word_end`;
  return db.one(sql`
    SELECT word, count = ${COMMON_COUNT} AS is_common, CASE WHEN first = last THEN first END AS only_term
    FROM unnest(${words}::text[], ${ends}::text[]) AS given (word, word_end),
      LATERAL (SELECT count(*), min(term) AS first
        FROM (SELECT term ${matches} ORDER BY term LIMIT ${COMMON_COUNT}) AS sample) AS counted,
      LATERAL (SELECT (SELECT term ${matches} ORDER BY term DESC LIMIT 1) AS last) AS ending
    ORDER BY count, length(word) DESC LIMIT 1`);
}
