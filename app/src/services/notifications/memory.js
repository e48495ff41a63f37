import { randomUUID } from 'expo-crypto';
import { usePreferences } from '../../store/preferences';
import { useSession } from '../../store/session';

const EMPTY = { handledIds: [], remindAt: {}, hasOffered: false };

/** What the phone knows of its own alerts. It is wiped at sign-out. */
export const recall = () => ({ ...EMPTY, ...usePreferences.getState().alerts });

export function remember(changes) {
  // A reply may arrive after sign-out.
  if (useSession.getState().token) usePreferences.setState({ alerts: { ...recall(), ...changes } });
}

export function installationId() {
  if (!recall().installationId) remember({ installationId: randomUUID() });
  return recall().installationId;
}
