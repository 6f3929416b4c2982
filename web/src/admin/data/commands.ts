import {
  isOutcomeUnknown,
  type CommandError,
  type CommandInput,
  type CommandName,
  type CommandResult,
} from '@kezek/domain';
import { notifications } from '@mantine/notifications';
import { hashKey, useMutation, useQueryClient, useSuspenseQuery, type UseMutationResult } from '@tanstack/react-query';
import type { Functions } from 'firebase/functions';
import { useTranslation } from 'react-i18next';
import { generateId } from '../../common/generateId';
import { formatError } from '../i18n/formatError';
import { callFunction } from './callFunction';
import { useFirebase, useSession } from './contexts';

type SendCommand = <Name extends CommandName>(name: Name, input: CommandInput<Name>) => Promise<CommandResult<Name>>;

/** The last command that got no reply. Repeating it reuses its `commandId`, so that it cannot run twice. */
let unsettledCommand: { hash: string; commandId: string } | null = null;

async function sendUserCommand<Result>(functions: Functions, name: CommandName, input: unknown): Promise<Result> {
  const hash = hashKey([name, input]);
  const commandId = unsettledCommand?.hash === hash ? unsettledCommand.commandId : generateId();
  unsettledCommand = null;

  try {
    return await callFunction(functions, 'executeCommand', { name, commandId, input });
  } catch (error) {
    if (isOutcomeUnknown(error as CommandError)) unsettledCommand = { hash, commandId };
    throw error;
  }
}

/** The returned function resolves once the page shows the command's effect, and rejects with a CommandError. */
export function useSendCommand(): SendCommand {
  const { functions } = useFirebase();
  const queryClient = useQueryClient();

  return async (name, input) => {
    try {
      const result = await sendUserCommand<CommandResult<typeof name>>(functions, name, input);
      await queryClient.invalidateQueries();
      return result;
    } catch (error) {
      // A refusal often means that the page or the session is out of date.
      void queryClient.invalidateQueries();
      throw error;
    }
  };
}

/** For a command sent outside a form or dialog: a refusal appears as a notification. */
export function useCommand<Name extends CommandName>(
  name: Name,
): UseMutationResult<CommandResult<Name>, Error, CommandInput<Name>> {
  const { t } = useTranslation();
  const sendCommand = useSendCommand();

  return useMutation({
    mutationFn: (input) => sendCommand(name, input),
    onError: (error) => notifications.show({ color: 'var(--danger)', message: formatError(t, error), autoClose: 8000 }),
  });
}

/** The result of a command that takes no input and reads server-only data. */
export function useCommandQuery<Name extends 'ensureGuestCodes' | 'getCheckPointCodes' | 'getApiKeyStatus'>(
  name: Name,
): CommandResult<Name> {
  const { functions } = useFirebase();
  const { business } = useSession();

  return useSuspenseQuery({
    queryKey: [business.id, name],
    queryFn: () =>
      callFunction<CommandResult<Name>>(functions, 'executeCommand', { name, commandId: generateId(), input: {} }),
  }).data;
}
