import { useMutation } from '@tanstack/react-query';

import { describeError } from '@/services/api';

/** What a button does, with the reason why it last failed. */
export function useAction<Result, Input = void>(call: (input: Input) => Promise<Result>) {
  const { mutate, reset, data, error, isPending, isSuccess } = useMutation({
    mutationFn: call,
    gcTime: 0,
  });
  return {
    run: (input: Input) => mutate(input),
    reset,
    result: data,
    busy: isPending,
    done: isSuccess,
    failure: error ? describeError(error) : undefined,
  };
}
