import { randomUUID } from 'node:crypto';
import type { SupportBody } from '../../protocol/http';
import { isoTime, type Db } from '../db/tables';

export type SupportRequest = Pick<SupportBody, 'message' | 'appVersion' | 'phoneModel'> & {
  contact: string | null;
  createdAt: string;
  displayName: string;
  providerSubject: string;
};

export async function fileSupportRequest(db: Db, userId: string, body: SupportBody): Promise<void> {
  await db
    .insertInto('supportRequests')
    .values({
      ...body,
      contact: body.contact || null,
      id: randomUUID(),
      userId,
      createdAt: isoTime(),
    })
    .onConflict(repeated => repeated.columns(['userId', 'requestId']).doNothing())
    .execute();
}

export function listSupportRequests(db: Db): Promise<SupportRequest[]> {
  return db
    .selectFrom('supportRequests as request')
    .innerJoin('users', 'users.id', 'request.userId')
    .select([
      'request.createdAt',
      'displayName',
      'providerSubject',
      'contact',
      'appVersion',
      'phoneModel',
      'message',
    ])
    .orderBy('request.createdAt')
    .execute();
}
