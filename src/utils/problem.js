// A failure that has a message for people: `code` names it in the locale file, under "problem.".
export class Problem extends Error {
  constructor(code, values = {}) {
    super(code);
    this.code = code;
    this.values = values;
    this.isProblem = true;
  }
}
