import { useState } from 'react';

interface RequestState {
  /** Runs one of the form's mutations, unless another is pending. */
  send(mutate: () => Promise<{ error?: unknown }>, onSuccess?: () => void): Promise<void>;
  error: unknown;
  isBusy: boolean;
}

/** One busy flag and one error for a form with several mutations. */
export function useRequest(): RequestState {
  const [state, setState] = useState<Omit<RequestState, 'send'>>({ error: undefined, isBusy: false });
  return {
    ...state,
    async send(mutate, onSuccess) {
      if (state.isBusy) return;
      setState({ error: undefined, isBusy: true });
      const { error } = await mutate();
      setState({ error, isBusy: false });
      if (!error) onSuccess?.();
    },
  };
}
