/** A failure with a cause to show. `reason` names a string under `errors` in the locales. */
export class Refusal extends Error {
  constructor(reason) {
    super(reason);
    this.reason = reason;
  }
}
