import { AppState } from 'react-native';
import { onServerEvent } from './events';
import { send } from './socket';

const MOST_LINGERING = 100;

const watchers = new Map();
// Symbols that were just left stay a while, so that going back shows a live price at once.
const lingering = new Set();
let isAnnouncing = false;

function announce() {
  if (isAnnouncing) return;
  isAnnouncing = true;
  // One message covers all the rows that mount together.
  queueMicrotask(() => {
    isAnnouncing = false;
    // Android keeps the socket in the background, where quotes would only cost data and battery.
    const isHidden = AppState.currentState === 'background';
    send({ type: 'subscribe', symbols: isHidden ? [] : [...watchers.keys(), ...lingering] });
  });
}

onServerEvent('ready', announce);

/** Tells the server again what is on screen, and lets the rest go. */
export function resubscribe() {
  lingering.clear();
  announce();
}

/** Keeps a symbol's quotes coming. Gives the function that lets it go. */
export function watchSymbol(symbol) {
  if (!watchers.has(symbol) && !lingering.delete(symbol)) announce();
  watchers.set(symbol, (watchers.get(symbol) ?? 0) + 1);

  return () => {
    watchers.set(symbol, watchers.get(symbol) - 1);
    if (watchers.get(symbol) > 0) return;
    watchers.delete(symbol);
    if (lingering.add(symbol).size > MOST_LINGERING) resubscribe();
  };
}
