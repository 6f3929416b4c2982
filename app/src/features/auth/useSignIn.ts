import type { CommandError, SignInInput } from '@kezek/domain';
import { useEffect, useState } from 'react';
import { toCommandError } from '../../data/commands/toCommandError';
import { useAuthentication } from '../../data/session/sessionContexts';
import { useServices } from '../../services/Services';

const COUNTDOWN_INTERVAL_MS = 1000;

interface Lockout {
  phone: string;
  endsAt: number;
  remainingMs: number;
}

interface SignInState {
  submitCredentials: (input: SignInInput) => Promise<void>;
  isPending: boolean;
  error: CommandError | null;
  lockout: Lockout | null;
}

export function useSignIn(hasChosenLocale: boolean): SignInState {
  const { device } = useServices();
  const { signIn } = useAuthentication();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<CommandError | null>(null);
  const [lockout, setLockout] = useState<Lockout | null>(null);

  useEffect(() => {
    if (!lockout) return undefined;

    const timeout = setTimeout(() => {
      const remainingMs = lockout.endsAt - Date.now();
      setLockout(remainingMs > 0 ? { ...lockout, remainingMs } : null);
      if (remainingMs <= 0) setError(null);
    }, COUNTDOWN_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [lockout]);

  async function submitCredentials(input: SignInInput): Promise<void> {
    setIsPending(true);
    setError(null);

    try {
      await signIn(input, { hasChosenLocale });
    } catch (caughtError) {
      const commandError = toCommandError(caughtError);
      const remainingMs = Number(commandError.params.remainingMs);

      device.playHaptic('error');
      setError(commandError);
      setLockout(
        commandError.code === 'account_locked'
          ? { phone: input.phone, endsAt: Date.now() + remainingMs, remainingMs }
          : null,
      );
      setIsPending(false);
    }
  }

  return { submitCredentials, isPending, error, lockout };
}
