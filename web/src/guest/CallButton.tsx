import type { GuestPage } from '@kezek/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Notification as Bell, TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { generateId } from '../common/generateId';
import { postToApi } from './guestApi';
import { PAGE_QUERY_KEY } from './guestQueries';
import { formatGuestError } from './i18n/formatGuestError';

export function CallButton({ callStatus, isLarge }: Pick<GuestPage, 'callStatus'> & { isLarge: boolean }): ReactNode {
  const { t } = useTranslation('guest');
  const queryClient = useQueryClient();
  const call = useMutation({
    mutationFn: () => postToApi('/calls', {}, generateId()),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PAGE_QUERY_KEY }),
  });
  const isOpen = callStatus === 'queued' || callStatus === 'taken';

  return (
    <>
      <button
        className="card row call-button"
        data-large={isLarge}
        aria-busy={call.isPending}
        disabled={isOpen || call.isPending}
        onClick={() => call.mutate()}
      >
        <span className="icon-container" data-tone={isOpen ? 'success' : 'accent'}>
          {isOpen ? <TickCircle variant="Bold" /> : <Bell />}
        </span>
        <span aria-live="polite">
          <b>{t(isOpen ? `call.${callStatus}` : 'call.action')}</b>
          <span className="caption">{t(isOpen ? 'call.waitHint' : 'call.hint')}</span>
        </span>
      </button>
      {call.error && !isOpen && (
        <p className="notice" data-tone="danger" role="alert">
          {formatGuestError(t, call.error)}
        </p>
      )}
    </>
  );
}
