/** Owners' support requests. */
import { randomUUID } from 'node:crypto';
import type { SupportBody } from '../../protocol/http';
import { DAY_MS, MAX_SUPPORT_REQUESTS_PER_DAY } from '../config';
import { fromJson, isoTime, type Db } from '../db/tables';
import { Refusal } from '../Refusal';
import { serialsOfUser } from './accounts';

export type SupportRequest = Pick<SupportBody, 'message' | 'appVersion' | 'phoneModel'> & {
  createdAt: string;
  userId: string;
  displayName: string;
  providerSubject: string;
  contact: string | null;
  serials: string[];
  errors: string[];
};

export async function fileSupportRequest(
  transaction: Db,
  userId: string,
  body: SupportBody,
): Promise<void> {
  const own = transaction.selectFrom('supportRequests').select('id').where('userId', '=', userId);
  if (body.requestId && (await own.where('requestId', '=', body.requestId).executeTakeFirst())) {
    return;
  }
  const today = await own
    .where(request => request.between('createdAt', isoTime(-DAY_MS), isoTime()))
    .execute();
  if (today.length >= MAX_SUPPORT_REQUESTS_PER_DAY) {
    throw new Refusal(
      'support_limit',
      `An account can send ${MAX_SUPPORT_REQUESTS_PER_DAY} support requests in 24 hours.`,
    );
  }
  const contact = body.contact || null;
  const errors = body.errors?.length ? JSON.stringify(body.errors) : null;
  await transaction
    .insertInto('supportRequests')
    .values({ ...body, contact, errors, id: randomUUID(), userId, createdAt: isoTime() })
    .execute();
}

/** Oldest first, with the robots that the account has now. */
export async function listSupportRequests(db: Db): Promise<SupportRequest[]> {
  const rows = await db
    .selectFrom('supportRequests as request')
    .innerJoin('users', 'users.id', 'request.userId')
    .select(['request.createdAt', 'userId', 'displayName', 'providerSubject', 'contact'])
    .select([serialsOfUser.as('serials'), 'appVersion', 'phoneModel', 'message', 'errors'])
    .orderBy('request.createdAt')
    .execute();
  return rows.map(row => ({
    ...row,
    serials: JSON.parse(row.serials) as string[],
    errors: fromJson<string[]>(row.errors) ?? [],
  }));
}
