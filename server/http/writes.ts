import { sessionOf } from './hooks';

export async function answerWrite({ writes, accounts }, reply, finish) {
  const { headers } = reply.request;
  const number = headers['request-id'] && {
    id: headers['request-id'],
    number: Number(headers['request-number']),
  };
  const session = sessionOf(reply.request);
  const result = await writes.run(session, number, { finish });
  return number ? { result, account: await accounts.read(session.userId) } : result;
}
