export { runTaskCommand } from './runTaskCommand';
