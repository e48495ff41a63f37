import { api } from '../../api/client';
import { useAction } from '../useAction';
import { refresh } from '../useApi';

export const refreshCommunity = () => refresh('/posts', '/people', '/follows', '/blocks');

/** Turns a follow or a block at `path` on or off. */
export const useTie = (path, options) =>
  useAction(async (isOn) => {
    await (isOn ? api.put : api.delete)(path);
    await refreshCommunity();
  }, options);

export const blockQuestion = ({ displayName }) => ({
  title: `Block ${displayName}?`,
  message: 'You will not see each other’s posts or comments. They are not told.',
  confirmLabel: 'Block',
  isDestructive: true,
});
