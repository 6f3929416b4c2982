import type { GuestMenu, GuestOrderProgress, GuestPage } from '@kezek/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchFromApi, isRefusal } from './guestApi';

const POLL_INTERVAL_MS = 5000;
const MENU_STALE_TIME_MS = 60_000;

export const PAGE_QUERY_KEY = ['page'];
export const MENU_QUERY_KEY = ['menu'];

/** Polls while a call is open. */
export function useGuestPage(): UseQueryResult<GuestPage> {
  return useQuery({
    queryKey: PAGE_QUERY_KEY,
    queryFn: () => fetchFromApi<GuestPage>('/page'),
    refetchInterval: ({ state }) => (state.data?.callStatus && !isRefusal(state.error) ? POLL_INTERVAL_MS : false),
  });
}

export function useGuestMenu(): UseQueryResult<GuestMenu> {
  return useQuery({
    queryKey: MENU_QUERY_KEY,
    queryFn: () => fetchFromApi<GuestMenu>('/menu'),
    staleTime: MENU_STALE_TIME_MS,
  });
}

/** Polls until the order is served or cancelled, or the request is refused. */
export function useOrderProgress(orderToken: string): UseQueryResult<GuestOrderProgress> {
  return useQuery({
    queryKey: ['order', orderToken],
    queryFn: () => fetchFromApi<GuestOrderProgress>(`/orders/${orderToken}`),
    refetchInterval: ({ state: { data, error } }) =>
      isRefusal(error) || data?.status === 'served' || data?.status === 'cancelled' ? false : POLL_INTERVAL_MS,
  });
}
