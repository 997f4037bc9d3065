/**
 * All that differs between the two schemas. Times are milliseconds since 1970, flags are 0 or 1
 * and JSON is text on both, so that queries need no dialect of their own.
 */
export const COLUMN_TYPES = {
  sqlite: {
    bytes: 'blob',
    serial: ['integer', (column) => column.primaryKey().autoIncrement()],
  },
  postgres: {
    bytes: 'bytea',
    serial: ['bigserial', (column) => column.primaryKey()],
  },
};

export const required = (column) => column.notNull();

export const primaryKey = (column) => column.primaryKey().notNull();

/** A required reference whose row goes when its parent does. */
export const ownedBy = (parentKey) => (column) =>
  column.notNull().references(parentKey).onDelete('cascade');
