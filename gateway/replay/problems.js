/** Why one row cannot be read. With `needsOption`, the same would befall the whole file. */
export class RowProblem extends Error {
  constructor(message, { needsOption = false } = {}) {
    super(message);
    this.needsOption = needsOption;
  }
}
