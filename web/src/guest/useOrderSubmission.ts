import type { CommandError, GuestOrderReceipt } from '@kezek/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { generateId } from '../common/generateId';
import { isRefusal, postToApi } from './guestApi';
import { MENU_QUERY_KEY } from './guestQueries';
import type { VisitState } from './useVisit';

/** Sends the cart as an order. The allergy note stays for the guest's next order. */
export function useOrderSubmission([visit, setVisit]: VisitState): UseMutationResult<
  GuestOrderReceipt,
  CommandError,
  void
> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => {
      const { guestAllergy, comment } = visit;
      const lines = visit.lines.map(({ dish, qty }) => ({ dishId: dish.id, qty }));
      const idempotencyKey = visit.idempotencyKey ?? generateId();

      setVisit({ ...visit, idempotencyKey });
      return postToApi<GuestOrderReceipt>('/orders', { lines, guestAllergy, comment }, idempotencyKey);
    },
    onSuccess: ({ orderToken }) => {
      setVisit((current) => ({
        ...current,
        lines: [],
        comment: '',
        idempotencyKey: null,
        orderTokens: [...new Set([orderToken, ...current.orderTokens])],
      }));
      window.scrollTo({ top: 0 });
    },
    onError: (error) => {
      if (!isRefusal(error)) return;

      setVisit((current) => ({ ...current, idempotencyKey: null }));
      void queryClient.invalidateQueries({ queryKey: MENU_QUERY_KEY });
    },
  });
}
