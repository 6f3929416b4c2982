import type { CommandInput, CommandName } from '@kezek/domain';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../components/Button';
import { useCommand, type ExecuteOptions } from '../data/commands/useCommand';
import { useOfflineReason } from '../data/connectivity/ConnectivityProvider';

interface CommandButtonProps<Name extends CommandName>
  extends Omit<ButtonProps, 'onPress' | 'isLoading'>, Omit<ExecuteOptions<Name>, 'commandId'> {
  command: Name;
  input: CommandInput<Name>;
}

/** A button that runs one command, shows its progress, and is disabled offline. */
export function CommandButton<Name extends CommandName>({
  command,
  input,
  onSuccess,
  onError,
  disabledReason,
  ...buttonProps
}: CommandButtonProps<Name>): ReactNode {
  const { execute, isPendingFor } = useCommand(command);
  const offlineReason = useOfflineReason();

  return (
    <Button
      {...buttonProps}
      isLoading={isPendingFor(input)}
      disabledReason={offlineReason ?? disabledReason}
      onPress={() => execute(input, { onSuccess, onError })}
    />
  );
}
