export { runCommand as runTaskCommand } from '../pipeline/runCommand';
