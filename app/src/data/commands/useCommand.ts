import {
  isOutcomeUnknown,
  type CommandError,
  type CommandInput,
  type CommandName,
  type CommandResult,
} from '@kezek/domain';
import { hashKey } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatError } from '../../i18n/formatError';
import { useServices } from '../../services/Services';
import { showToast } from '../../services/showToast';
import { useAccount, useAuthentication } from '../session/sessionContexts';
import { toCommandError } from './toCommandError';

export interface ExecuteOptions<Name extends CommandName> {
  /** The id saved with a draft. By default, one is generated and reused for retries. */
  commandId?: string;
  onSuccess?: (result: CommandResult<Name>) => void;
  /** Replaces the default error toast, for a screen that shows the error itself. */
  onError?: (error: CommandError) => void;
}

export interface Command<Name extends CommandName> {
  /** Stable across renders. A call whose input is already being sent is ignored, so a double tap acts once. */
  execute: (input: CommandInput<Name>, options?: ExecuteOptions<Name>) => void;
  isPending: boolean;
  /** For list rows, which are recycled for other records while a command is pending. */
  isPendingFor: (input: CommandInput<Name>) => boolean;
}

/** Runs a command with haptic feedback. A failure shows a toast, with Retry if the outcome is unknown. */
export function useCommand<Name extends CommandName>(name: Name): Command<Name> {
  const { t } = useTranslation();
  const { device } = useServices();
  const { commands } = useAccount();
  const { signOut } = useAuthentication();
  // The ref sees a second tap in the same frame; the state re-renders.
  const pendingHashesRef = useRef(new Set<string>());
  const [pendingHashes, setPendingHashes] = useState<string[]>([]);

  const execute = useCallback(
    function executeCommand(input: CommandInput<Name>, options: ExecuteOptions<Name> = {}): void {
      const hash = hashKey([input]);
      if (pendingHashesRef.current.has(hash)) return;

      const commandId = options.commandId ?? commands.getUserActionId(name, input);

      function handleSuccess(result: CommandResult<Name>): void {
        device.playHaptic('success');
        options.onSuccess?.(result);
      }

      function handleError(error: CommandError): void {
        device.playHaptic('error');
        if (error.code === 'session_ended') return signOut('session_ended');
        if (options.onError) return options.onError(error);

        const retryAction = {
          label: t('common.retry'),
          onPress: () => executeCommand(input, { ...options, commandId }),
        };
        showToast({
          kind: 'error',
          message: formatError(t, error),
          action: isOutcomeUnknown(error) ? retryAction : undefined,
        });
      }

      setPendingHashes([...pendingHashesRef.current.add(hash)]);
      commands
        .sendUserAction(name, input, commandId)
        .finally(() => {
          pendingHashesRef.current.delete(hash);
          setPendingHashes([...pendingHashesRef.current]);
        })
        .then(handleSuccess, (error) => handleError(toCommandError(error)));
    },
    [name, commands, device, signOut, t],
  );

  return {
    execute,
    isPending: pendingHashes.length > 0,
    isPendingFor: (input) => pendingHashes.includes(hashKey([input])),
  };
}
