import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { describeFailure, showProblem } from '../services/toasts';
import { useCatalogue } from './useCatalogue';

interface Action<Input> {
  run(input: Input): void;
  isRunning: boolean;
}

/** What a tap does. A second tap while it runs is ignored, and a failure is shown. */
export function useAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
  describe: (error: Error) => string | undefined = () => undefined,
): Action<Input> {
  const strings = useCatalogue();
  const isBusy = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: work,
    onError: (error) => showProblem(describe(error) ?? describeFailure(error, strings)),
    onSettled: () => void (isBusy.current = false),
  });
  return {
    isRunning: isPending,
    run(input) {
      if (isBusy.current) return;
      isBusy.current = true;
      mutate(input);
    },
  };
}
