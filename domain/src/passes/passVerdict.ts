import type { VisitPass } from './visitPass';

export const PASS_VERDICTS = [
  'valid',
  'unknown_code',
  'refused',
  'awaiting_approval',
  'not_yet_valid',
  'expired',
] as const;
export type PassVerdict = (typeof PASS_VERDICTS)[number];

/** The valid window includes both `validFrom` and `validTo`. */
export function getPassVerdict(
  pass: Pick<VisitPass, 'status' | 'validFrom' | 'validTo'> | undefined,
  nowMs: number,
): PassVerdict {
  if (!pass) return 'unknown_code';
  if (pass.status === 'refused') return 'refused';
  if (nowMs > pass.validTo) return 'expired';
  if (pass.status === 'pending') return 'awaiting_approval';
  return nowMs < pass.validFrom ? 'not_yet_valid' : 'valid';
}

/** The instant of the entry that has no exit; null while the visitor is outside. */
export function getInsideSince({ entries }: VisitPass): number | null {
  const lastEntry = entries.at(-1);
  return lastEntry?.out === null ? lastEntry.in : null;
}
