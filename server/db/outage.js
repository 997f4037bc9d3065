// SQLite's busy, full and I/O errors; PostgreSQL's connection, resource and shutdown classes.
const OUTAGE_CODE = /^(SQLITE_(BUSY|FULL|IOERR|READONLY)|08|53|57P|ECONN|EPIPE|ETIMEDOUT|EHOST)/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has enc)/;

/** Whether the database itself is unusable, as opposed to one query being wrong. */
export const isOutage = (error) =>
  OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
