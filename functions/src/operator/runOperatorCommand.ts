import { parseArgs } from 'node:util';
import { MODULE_NAMES } from '@kezek/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { connectTaskService } from './connectTaskService';
import { createBusiness } from './createBusiness';
import { listBusinesses } from './listBusinesses';
import type { OperatorCommand } from './operatorCommand';
import { resetAdminPin } from './resetAdminPin';
import { setModules } from './setModules';

const COMMANDS = new Map([
  ['create', createBusiness],
  ['list', listBusinesses],
  ['set-modules', setModules],
  ['reset-admin-pin', resetAdminPin],
  ['connect-task-service', connectTaskService],
]);

const USAGE = [
  'Usage: npm run manage-business -- COMMAND',
  ...[...COMMANDS].map(([name, command]) => `  ${name} ${command.usage}`),
  `MODULES is "all", "none", or a comma-separated list of: ${MODULE_NAMES.join(', ')}.`,
  'Environment: GOOGLE_CLOUD_PROJECT; TASK_SERVICE_API_KEY for connect-task-service.',
].join('\n');

function parseOptions({ options: schema }: OperatorCommand, args: string[]): Record<string, unknown> {
  const options = Object.fromEntries(Object.keys(schema.shape).map((name) => [name, { type: 'string' as const }]));
  const result = schema.safeParse(parseArgs({ args, options }).values, {
    error: (issue) => (issue.input === undefined ? 'The option is required.' : undefined),
  });

  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `--${String(path[0])}: ${message}`).join('\n'));
}

/** Returns the text to print. `connectToFirestore` is called only once the arguments are valid. */
export async function runOperatorCommand(args: string[], connectToFirestore: () => Firestore): Promise<string> {
  const [name, ...optionArgs] = args;
  if (!name || args.includes('--help')) return USAGE;

  const command = COMMANDS.get(name);
  if (!command) throw new Error(`Unknown command "${name}".\n${USAGE}`);

  const options = parseOptions(command, optionArgs);
  return command.run(connectToFirestore(), options);
}
