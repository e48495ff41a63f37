import { useEffect, useEffectEvent } from 'react';
import { onServerEvent } from '../ws/events';

export function useServerEvent(type, handler) {
  const handle = useEffectEvent(handler);
  useEffect(() => onServerEvent(type, (data) => handle(data)), [type]);
}
