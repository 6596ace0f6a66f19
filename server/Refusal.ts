import { REFUSALS, type RefusalCode } from '../protocol/http';

/** A request that is turned down on purpose, with a stable code. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: RefusalCode,
    detail?: string,
    options?: ErrorOptions,
  ) {
    super(detail ?? REFUSALS[code][1], options);
    this.statusCode = REFUSALS[code][0];
  }
}
