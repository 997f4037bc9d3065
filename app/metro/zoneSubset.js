const { tz } = require('moment-timezone/moment-timezone-utils');
const { writeCopy } = require('./generated');

const ZONES = require.resolve('moment-timezone/data/packed/latest.json');

// The whole table runs from the 1800s to 2499, and the first screen would have to read it.
const YEARS = [2000, 2080];

/** Writes moment-timezone's table with every zone, but only the years in which sites report. */
function writeZoneSubset(appDir) {
  const table = require(ZONES);
  const zones = table.zones.map((zone) => tz.pack(tz.filterYears(tz.unpack(zone), ...YEARS)));
  return [writeCopy(appDir, ZONES, JSON.stringify({ ...table, zones }))];
}

module.exports = { writeZoneSubset };
