import { EventEmitter } from 'node:events';

/**
 * Carries JSON messages to the subscribers of a topic. Those in this process get a message before
 * `publish` returns. This bus serves a single process.
 */
export function createLocalBus() {
  const topics = new EventEmitter().setMaxListeners(0);
  return {
    publish: (topic, message) => void topics.emit(topic, message),
    subscribe: (topic, handler) => void topics.on(topic, handler),
  };
}
