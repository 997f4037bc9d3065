/** Turns `{ value: label }` into the options of a Select or a Segmented. */
export const optionsOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
