import { deleteInSteps } from '../db/deleteInSteps.js';

const key = ['siteNo', 'startAt'];
const READINGS = [
  { table: 'archives', key, rowsPerStep: 10 },
  { table: 'blocks', key, rowsPerStep: 200 },
];
const ROLLUPS = { table: 'rollups', key, rowsPerStep: 100 };

/** Deletes these sites' raw readings before a UTC midnight, and yields after each step. */
export async function* deleteReadings(db, siteNos, before) {
  const isOld = (eb) => eb('siteNo', 'in', siteNos).and('startAt', '<', before);
  for (const rows of READINGS) yield* deleteInSteps(db, rows, isOld);
}

/** Deletes all of these sites' history, and yields after each step. */
export async function* deleteHistory(db, siteNos) {
  for (const rows of [...READINGS, ROLLUPS]) {
    yield* deleteInSteps(db, rows, (eb) => eb('siteNo', 'in', siteNos));
  }
}
