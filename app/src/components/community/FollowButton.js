import { useTie } from '../../hooks/community/people';
import { Button } from '../kit';

/** Follows or unfollows the person with `userId`, or else the ticker `symbol`. */
export function FollowButton({ userId, symbol, name, isFollowed, ...button }) {
  const tie = useTie(
    userId ? `/follows/people/${userId}` : `/follows/tickers/${encodeURIComponent(symbol)}`,
  );
  const label = isFollowed ? 'Following' : 'Follow';
  return (
    <Button
      small
      kind={isFollowed ? 'quiet' : 'primary'}
      icon={isFollowed ? 'checkmark' : 'add'}
      label={label}
      aria-label={`${label} ${symbol ?? name}`}
      busy={tie.isPending}
      onPress={() => tie.mutate(!isFollowed)}
      {...button}
    />
  );
}
