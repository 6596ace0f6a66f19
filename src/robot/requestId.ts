import { randomHex } from '../../protocol/keys';

/** Short, since every byte counts over Bluetooth. */
export const requestId = (): string => randomHex(4);
