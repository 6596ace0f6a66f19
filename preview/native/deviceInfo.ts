import { version } from '../../package.json';

export const getVersion = (): string => version;

export const getModel = (): string => 'Browser preview';
