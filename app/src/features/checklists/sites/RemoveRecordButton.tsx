import type { CommandInput, CommandName } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { TrashIcon } from '../../../components/icons';
import { useCommand } from '../../../data/commands/useCommand';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';

interface RemoveRecordButtonProps<Name extends CommandName> {
  label: string;
  /** The confirmation's question and explanation. */
  title: string;
  text: string;
  command: Name;
  input: CommandInput<Name>;
  onSuccess: () => void;
}

/** An editor's header action that archives or deletes its record, after a confirmation. */
export function RemoveRecordButton<Name extends CommandName>(props: RemoveRecordButtonProps<Name>): ReactNode {
  const { label, title, text, input, onSuccess } = props;
  const command = useCommand(props.command);
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleSuccess(): void {
    setIsConfirming(false);
    onSuccess();
  }

  return (
    <>
      <IconButton icon={TrashIcon} label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          text={text}
          confirmLabel={label}
          isDestructive
          isLoading={command.isPending}
          disabledReason={offlineReason}
          onConfirm={() => command.execute(input, { onSuccess: handleSuccess })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
