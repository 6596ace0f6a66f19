export { CommandButton as ActionButton } from './CommandButton';
