import { REFUSALS, type RefusalBody, type RefusalCode } from '../protocol/http';

type Extra = Omit<RefusalBody, 'code' | 'message'>;

/** A request that is turned down on purpose, with a stable code. */
export class Refusal extends Error {
  readonly statusCode: number;
  /** More fields for the reply's body. */
  readonly extra?: Extra;

  constructor(
    readonly code: RefusalCode,
    detail?: string,
    options?: ErrorOptions & { extra?: Extra },
  ) {
    super(detail ?? REFUSALS[code][1], options);
    this.statusCode = REFUSALS[code][0];
    this.extra = options?.extra;
  }
}

export const accountDeleted = (): Refusal =>
  new Refusal('unauthorized', 'The account has been deleted.', { extra: { accountDeleted: true } });
