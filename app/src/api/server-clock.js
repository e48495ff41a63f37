let serverAheadMs = 0;

/** The server's time in milliseconds. A phone's own clock may be wrong by any amount. */
export const serverNow = () => Date.now() + serverAheadMs;

export function noteServerTime(instant) {
  if (instant) serverAheadMs = Date.parse(instant) - Date.now();
}
