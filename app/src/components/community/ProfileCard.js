import { formatDate } from '@aliquot/core/dates';
import { formatCompact } from '@aliquot/core/format';
import { useNavigation } from '@react-navigation/native';
import { blockQuestion, useTie } from '../../hooks/community/people';
import { confirm } from '../../store/dialog';
import { Avatar, Button, Card, Column, Row, Text } from '../kit';
import { FollowButton } from './FollowButton';

function OwnActions() {
  const navigation = useNavigation();
  return (
    <Row>
      <Button
        small
        grow
        kind="quiet"
        label="Following"
        onPress={() => navigation.navigate('Follows')}
      />
      <Button
        small
        grow
        kind="quiet"
        label="Blocked"
        onPress={() => navigation.navigate('BlockedPeople')}
      />
    </Row>
  );
}

function OthersActions({ profile }) {
  const { id, displayName, isFollowed, isBlocked } = profile;
  const block = useTie(`/blocks/${id}`);
  if (isBlocked) {
    return (
      <Button
        small
        kind="quiet"
        label="Unblock"
        busy={block.isPending}
        onPress={() => block.mutate(false)}
      />
    );
  }
  return (
    <Row>
      <FollowButton grow userId={id} name={displayName} isFollowed={isFollowed} />
      <Button
        small
        kind="danger"
        label="Block"
        busy={block.isPending}
        onPress={async () => (await confirm(blockQuestion(profile))) && block.mutate(true)}
      />
    </Row>
  );
}

export function ProfileCard({ profile, isOwn }) {
  const counts = {
    Posts: profile.postCount,
    Followers: profile.followerCount,
    Following: profile.followingCount,
  };
  return (
    <Card raised>
      <Column gap={14}>
        <Row gap={12}>
          <Avatar name={profile.displayName} size={56} />
          <Column grow>
            <Text variant="heading">{profile.displayName}</Text>
            <Text variant="caption">Joined {formatDate(profile.joinedOn)}</Text>
          </Column>
        </Row>
        <Row>
          {Object.entries(counts).map(([label, count]) => (
            <Column key={label} accessible grow>
              <Text variant="title" align="center">
                {formatCompact(count)}
              </Text>
              <Text variant="fine" align="center">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
        {isOwn ? <OwnActions /> : <OthersActions profile={profile} />}
      </Column>
    </Card>
  );
}
