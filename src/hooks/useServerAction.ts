import { useMutation } from '@tanstack/react-query';

import { getFailureReason, type FailureReason } from '@/services/backend/backendError';

import { useText } from './useText';

export interface ActionStatus {
  isPending: boolean;
  /** The translated cause of the last failure. */
  errorMessage: string | undefined;
  resetAction: () => void;
}

interface ServerAction<Input, Result> extends ActionStatus {
  runAction: (input: Input) => void;
  result: Result | undefined;
  isSuccess: boolean;
  failureReason: FailureReason | undefined;
}

/** Tracks a request that the user waits for. */
export function useServerAction<Result, Input = void>(
  sendRequest: (input: Input) => Promise<Result>,
  callbacks: { onSuccess?: (result: Result) => void; onError?: (message: string) => void } = {},
): ServerAction<Input, Result> {
  const { t } = useText();
  const { mutate, reset, data, error, isPending, isSuccess } = useMutation({
    mutationFn: (input: Input) => sendRequest(input),
  });
  const failureReason = error ? getFailureReason(error) : undefined;
  return {
    runAction(input) {
      if (!isPending) {
        // Callbacks given here are skipped if the user has left the screen in the meantime.
        mutate(input, {
          onSuccess: (result) => callbacks.onSuccess?.(result),
          onError: (failure) => callbacks.onError?.(t(`errors.${getFailureReason(failure)}`)),
        });
      }
    },
    resetAction: reset,
    result: data,
    isPending,
    isSuccess,
    failureReason,
    errorMessage: failureReason && t(`errors.${failureReason}`),
  };
}
