import { useMutation } from '@tanstack/react-query';
import { showFailure } from '../components/kit/toast';

/** A change on the server, as a TanStack mutation. Its failure shows the server's reason. */
export const useAction = (mutationFn, options) =>
  useMutation({ mutationFn, onError: showFailure, ...options });
