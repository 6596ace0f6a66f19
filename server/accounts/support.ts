import { randomUUID } from 'node:crypto';
import type { SupportBody } from '../../protocol/http';
import { isoTime, type Db } from '../db/tables';

export type SupportRequest = SupportBody & {
  createdAt: string;
  displayName: string;
  providerSubject: string;
};

export async function fileSupportRequest(db: Db, userId: string, body: SupportBody): Promise<void> {
  await db
    .insertInto('supportRequests')
    .values({ ...body, id: randomUUID(), userId, createdAt: isoTime() })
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
      'appVersion',
      'phoneModel',
      'message',
    ])
    .orderBy('request.createdAt')
    .execute();
}
