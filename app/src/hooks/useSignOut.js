import { api } from '../api/client';
import { useAction } from './useAction';
import { endSession } from '../store/session';

/** The phone forgets the customer even when the server cannot be told. */
export const useSignOut = () =>
  useAction(() => api.post('/auth/logout'), { onSettled: endSession });
