import { queryClient } from '../../api/query-client';
import { keyOf } from '../../hooks/useApi';
import { chooseAccount } from '../../hooks/useCustomer';
import { navigationRef } from '../../layout/navigation';

const CONTRACT_SYMBOL = /\d{6}[CP]\d{8}$/;

const accounts = () => queryClient.getQueryData(keyOf('/accounts')) ?? [];
const accountOf = ({ accountId }) => accounts().find(({ id }) => id === accountId);

/** A notice whose title cannot pass practice off as real money, for someone who has both. */
export function labelled(notice) {
  const isPractice = accounts().length > 1 && accountOf(notice.target)?.kind === 'demo';
  return isPractice ? { ...notice, title: `Demo · ${notice.title}` } : notice;
}

const tab = (screen, params) => ['Tabs', { screen, params }, { pop: true }];

function destinationOf(target) {
  const { orderId, questionId, transferId, postId, userId, symbol, screen } = target;
  if (orderId) return ['OrderStatus', { orderId }];
  if (questionId) return ['Assistant', { questionId }];
  if (target.planId) return tab('Trade', { section: 'plans' });
  if (transferId) return ['Transfer', { transferId }];
  if (postId) return ['Post', { postId }];
  if (userId) return ['Profile', { userId }];
  if (symbol) return [CONTRACT_SYMBOL.test(symbol) ? 'OptionContract' : 'Stock', { symbol }];
  if (!screen) return tab('Trade', { section: 'activity' });
  return navigationRef.getRootState().routeNames.includes(screen) ? [screen] : tab(screen);
}

/** Opens what a notification is about, in the account that it belongs to. */
export function openTarget(target) {
  if (!navigationRef.isReady()) {
    const stop = navigationRef.addListener('ready', () => {
      stop();
      openTarget(target);
    });
    return;
  }
  const account = accountOf(target);
  if (account) chooseAccount(account.kind);
  navigationRef.navigate(...destinationOf(target));
}
