import type { Call } from '@kezek/domain';
import { useIsResponsible } from '../../data/useIsResponsible';
import { useOpenCalls } from '../../data/useOpenCalls';

/** The queued calls that this employee must answer. */
export function useUnansweredCalls(): Call[] {
  const isResponsible = useIsResponsible('calls.answer');
  return (useOpenCalls().data ?? []).filter((call) => call.status === 'queued' && isResponsible(call));
}
