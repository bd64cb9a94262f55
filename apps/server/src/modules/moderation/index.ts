export { parseOperatorCommand } from './operator-command';
