import sql from 'sql-template-tag';

export const insertCompany = (db, name) =>
  db.one(sql`INSERT INTO companies (id, name) VALUES (current_company(), ${name}) RETURNING *`);

export const findCompany = (db) => db.one(sql`SELECT * FROM companies WHERE id = current_company()`);

/** Makes changes that must see one another, such as to the company's admins, take turns. */
export const lockCompany = (db) => db.one(sql`SELECT * FROM companies WHERE id = current_company() FOR NO KEY UPDATE`);

export const updateCompany = (db, company) =>
  db.one(sql`
    UPDATE companies SET
      name = ${company.name}, dot_number = ${company.dot_number}, mc_number = ${company.mc_number},
      pay_week_starts_on = ${company.pay_week_starts_on}, average_mph = ${company.average_mph},
      dock_minutes = ${company.dock_minutes}, other_stop_minutes = ${company.other_stop_minutes},
      mpg = ${company.mpg}, fuel_price = ${company.fuel_price}, other_cost_per_mile = ${company.other_cost_per_mile},
      version = version + 1
    WHERE id = current_company() RETURNING *`);
