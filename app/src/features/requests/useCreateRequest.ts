import type { CommandInput } from '@kezek/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoUploader } from '../../common/photos/usePhotoUploader';
import { useReplaceScreen } from '../../common/useReplaceScreen';
import { toCommandError } from '../../data/commands/toCommandError';
import { useCommand } from '../../data/commands/useCommand';
import { formatError } from '../../i18n/formatError';
import { showToast } from '../../services/showToast';

type NewRequest = CommandInput<'createRequest'> & { photoIds: string[] };

interface RequestCreation {
  createRequest: (input: NewRequest) => void;
  isPending: boolean;
  isSavedRef: RefObject<boolean>;
}

/** Uploads a new request's photos, creates it, and replaces the form with the request's screen. */
export function useCreateRequest(): RequestCreation {
  const { t } = useTranslation();
  const replaceScreen = useReplaceScreen();
  const { uploadPhotos, deleteLocalPhotos } = usePhotoUploader();
  const command = useCommand('createRequest');
  const isSavedRef = useRef(false);
  const upload = useMutation({
    mutationFn: uploadPhotos,
    onError: (error) => showToast({ kind: 'error', message: formatError(t, toCommandError(error)) }),
  });

  function executeCommand(input: NewRequest): void {
    command.execute(input, {
      onSuccess: (result) => {
        isSavedRef.current = true;
        deleteLocalPhotos(input.photoIds);
        showToast({ kind: 'success', message: t('requests.created') });
        replaceScreen('Request', result);
      },
    });
  }

  return {
    createRequest: (input) => upload.mutate(input.photoIds, { onSuccess: () => executeCommand(input) }),
    isPending: upload.isPending || command.isPending,
    isSavedRef,
  };
}
