import pg from 'pg';

export const CHANGES_CHANNEL = 'record_changes';

// A NOTIFY payload must stay under 8,000 bytes, and a change takes up to about 200.
const CHANGES_PER_NOTIFY = 30;
const DEADLOCK = '40P01';
const MAX_TRIES = 4;

/** What models are handed as `db`. Queries are `sql` template literals, so values never enter the SQL text. */
class Transaction {
  #client;
  #changes = [];
  companyId = null;

  constructor(client) {
    this.#client = client;
  }

  async many({ text, values }) {
    return (await this.#client.query(text, values)).rows;
  }

  async one(query) {
    return (await this.many(query))[0] ?? null;
  }

  /** Runs SQL text that holds several statements and no values. */
  script(text) {
    return this.#client.query(text);
  }

  /** From here on, row-level security shows this company's rows and no others. */
  async enterCompany(companyId) {
    await this.#client.query("SELECT set_config('app.company_id', $1, true)", [companyId]);
    this.companyId = companyId;
  }

  /**
   * Announces a changed or deleted record once this commits.
   * `formerly` lists the members, other than the office, who may have just lost sight of it.
   */
  publish(topic, id, { formerly = [] } = {}) {
    this.#changes.push({ company_id: this.companyId, topic, id, formerly: formerly.filter(Boolean) });
  }

  commit() {
    const statements = [];
    for (let start = 0; start < this.#changes.length; start += CHANGES_PER_NOTIFY) {
      const payload = JSON.stringify(this.#changes.slice(start, start + CHANGES_PER_NOTIFY));
      statements.push(`NOTIFY ${CHANGES_CHANNEL}, ${pg.escapeLiteral(payload)}`);
    }
    return this.script([...statements, 'COMMIT'].join('; '));
  }
}

/** `work` is run again if PostgreSQL picks it as a deadlock's victim, so it must change nothing but the database. */
export async function runTransaction(pool, begin, work) {
  for (let tries = 1; ; tries += 1) {
    const client = await pool.connect();
    let connectionFault;
    try {
      const db = new Transaction(client);
      await db.script(begin);
      const result = await work(db);
      await db.commit();
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((fault) => (connectionFault = fault));
      if (error.code !== DEADLOCK || tries === MAX_TRIES) throw error;
    } finally {
      client.release(connectionFault);
    }
  }
}
