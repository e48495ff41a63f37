const handlersByType = new Map();

/** Listens to one type of the server's events. Gives the function that stops listening. */
export function onServerEvent(type, handler) {
  handlersByType.set(type, (handlersByType.get(type) ?? new Set()).add(handler));
  return () => void handlersByType.get(type).delete(handler);
}

export function dispatch({ type, data }) {
  handlersByType.get(type)?.forEach((handler) => handler(data));
}
