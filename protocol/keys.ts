/** The HMAC-SHA-256 values behind ownership. Keys and results are lower-case hex. */
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export const randomHex = (bytes: number): string => bytesToHex(randomBytes(bytes));

export const hashText = (value: string): string => bytesToHex(sha256(utf8ToBytes(value)));

/** Compares hashes, so that the time taken says nothing about the secret. */
export const sameSecret = (given: string, expected: string): boolean =>
  hashText(given) === hashText(expected);

const sign = (key: string, ...parts: (string | number)[]): string =>
  bytesToHex(hmac(sha256, hexToBytes(key), utf8ToBytes(parts.join('|'))));

export type RobotCredentials = { serial: string; secret: string };
type TicketTerms = { id: string; binding: number };

export const ticketMac = (robot: RobotCredentials, nonce: string, ticket: TicketTerms): string =>
  sign(robot.secret, 'ticket', robot.serial, nonce, ticket.binding, ticket.id);

export const claimProof = (robot: RobotCredentials, ticket: TicketTerms): string =>
  sign(robot.secret, 'proof', robot.serial, ticket.binding, ticket.id);

export const ownerKey = (robot: RobotCredentials, binding: number): string =>
  sign(robot.secret, 'owner', robot.serial, binding);

export const phoneAnswer = (key: string, robotChallenge: string): string =>
  sign(key, 'phone', robotChallenge);

export const robotAnswer = (key: string, phoneChallenge: string): string =>
  sign(key, 'robot', phoneChallenge);

export const socketAnswer = (robot: RobotCredentials, challenge: string): string =>
  sign(robot.secret, 'socket', robot.serial, challenge);

export const downloadToken = (robot: RobotCredentials, jobId: string): string =>
  sign(robot.secret, 'download', robot.serial, jobId);
