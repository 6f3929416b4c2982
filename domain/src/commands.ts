import { z } from 'zod';
import { adminCommands } from './admin';
import { bookingCommands } from './bookings';
import { callCommands } from './calls';
import { checklistCommands } from './checklists';
import { siteCommands } from './checklists/sites';
import { conversationCommands } from './conversations';
import { idSchema } from './core';
import { orderCommands } from './orders';
import { deliveryCommands } from './orders/deliveries';
import { kitchenCommands } from './orders/kitchen';
import { passCommands } from './passes';
import { queueCommands } from './queue';
import { requestCommands } from './requests';
import { taskCommands } from './tasks';
import { timeCommands } from './time';

export const commandContracts = {
  ...adminCommands,
  ...bookingCommands,
  ...callCommands,
  ...checklistCommands,
  ...conversationCommands,
  ...deliveryCommands,
  ...kitchenCommands,
  ...orderCommands,
  ...passCommands,
  ...queueCommands,
  ...requestCommands,
  ...siteCommands,
  ...taskCommands,
  ...timeCommands,
};

type Contracts = typeof commandContracts;

export type CommandName = keyof Contracts;
/** Served by the `executeTaskCommand` function; all others by `executeCommand`. */
export type TaskCommandName = keyof typeof taskCommands;

/** What a client sends. */
export type CommandInput<Name extends CommandName> = z.input<Contracts[Name]['input']>;
/** What a handler receives. */
export type ParsedInput<Name extends CommandName> = z.output<Contracts[Name]['input']>;
export type CommandResult<Name extends CommandName> = Contracts[Name] extends { result: infer Schema }
  ? z.output<Schema>
  : void;

export const commandRequestSchema = z.object({
  name: z.custom<CommandName>(
    (name) => typeof name === 'string' && Object.hasOwn(commandContracts, name),
    'Unknown command.',
  ),
  commandId: idSchema,
  input: z.unknown(),
});
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export function isTaskCommand(name: CommandName): name is TaskCommandName {
  return name in taskCommands;
}
