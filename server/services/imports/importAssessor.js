import { isDeepStrictEqual } from 'node:util';
import { shiftDay } from '#rules/days';
import { indexById, pick } from '#rules/objects';
import { invalidFields, Refusal } from '#rules/Refusal';
import { isAdmin } from '#rules/roles';
import { READING_FIELDS } from '#rules/schemas/importSchemas';
import { chargedKinds, holderDrivers, layoutAnswers } from '../../models/importAnswerModel.js';
import { findDrivers, findImportedDays, findImportsStamp, findTruckTrips } from '../../models/importModel.js';
import { ensure } from '../../utils/guards.js';
import { runInWorker } from '../workers/runInWorker.js';

const TASKS = new URL('./importTasks.js', import.meta.url);
const LONGEST_TRIP_DAYS = 30;

const needsAnswers = (questions) =>
  new Refusal('import_needs_answer', {
    message: questions.map(({ message }) => message).join(' '),
    fields: Object.fromEntries(questions.map(({ field, message }) => [field, message])),
  });

function checkChoices({ assignments, charged_kinds, driver_id }, member, { drivers, storedKinds }) {
  const driverById = indexById(drivers);
  const isStranger = (id) => !driverById[id];
  if (driver_id && isStranger(driver_id)) throw invalidFields({ driver_id: 'Choose one of your drivers.' });
  if ([...Object.values(assignments), ...Object.keys(charged_kinds)].some(isStranger))
    throw invalidFields({ choices: 'Choose only your own drivers.' });
  // A dispatcher may give a driver's first answer. From then on it is a pay term, which only an admin changes.
  const isChanged = ([id, kinds]) => storedKinds[id] && !isDeepStrictEqual(storedKinds[id], kinds);
  ensure(isAdmin(member) || !Object.entries(charged_kinds).some(isChanged), 'forbidden');
}

const recallCompany = async (db) => ({
  stamp: await findImportsStamp(db),
  layouts: await layoutAnswers.recall(db),
  known: {
    drivers: await findDrivers(db),
    remembered: await holderDrivers.recall(db),
    storedKinds: await chargedKinds.recall(db),
  },
});

const findTripsAround = (db, days) =>
  findTruckTrips(db, shiftDay(days[0], -LONGEST_TRIP_DAYS), shiftDay(days.at(-1), LONGEST_TRIP_DAYS));

/** Reads an uploaded file and judges it against the company's records, as they stood at the `stamp` that it returns. */
export async function assessImport({ transaction, member, body, file, now }) {
  const { stamp, layouts, known } = await transaction(recallCompany);
  const choices = { ...body.choices, driver_id: body.driver_id };
  checkChoices(choices, member, known);

  const { packedEntries, days, doubtfulDays, ...read } = await runInWorker(TASKS, 'readImport', {
    bytes: file.buffer,
    answers: pick(body, Object.keys(READING_FIELDS)),
    remembered: layouts,
    known,
  });
  if (read.questions.length > 0 && (body.commit || !body.ask)) throw needsAnswers(read.questions);

  const earlierDays = await transaction((db) => findImportedDays(db, days));
  const tripsJson = doubtfulDays.length > 0 ? await transaction((db) => findTripsAround(db, doubtfulDays)) : '[]';
  const facts = { packedEntries, earlierDays, tripsJson, known, choices, now, commit: body.commit };
  return { stamp, choices, read, ...(await runInWorker(TASKS, 'judgeImport', facts)) };
}
