import { randomUUID } from 'expo-crypto';
import { useCallback, useRef } from 'react';
import { api } from '../api/client';

/**
 * A POST that a retry or a double tap cannot repeat. Its idempotency key lasts until the server has
 * said yes or no.
 */
export function usePostOnce(path) {
  const key = useRef(null);
  return useCallback(
    async (body, options) => {
      key.current ??= randomUUID();
      try {
        const headers = { ...options?.headers, 'Idempotency-Key': key.current };
        const reply = await api.post(path, body, { ...options, headers });
        key.current = null;
        return reply;
      } catch (error) {
        // Being told to slow down says nothing of an earlier try.
        if (error.isRefusal && error.status !== 429) key.current = null;
        throw error;
      }
    },
    [path],
  );
}
