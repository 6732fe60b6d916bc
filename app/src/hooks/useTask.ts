import { useMutation } from '@tanstack/react-query';

import { wordError } from '../lib/errorWording';
import { showErrorToast } from '../stores/toast';

/** A write that has no form to show its failure in. */
export function useTask(run: () => Promise<unknown>) {
  const { mutate, isPending } = useMutation({
    mutationFn: run,
    onError: (error) => showErrorToast(wordError(error)),
  });
  return { start: () => mutate(), busy: isPending };
}
