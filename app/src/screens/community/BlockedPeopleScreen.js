import { useNavigation } from '@react-navigation/native';
import { NameButton } from '../../components/community/Byline';
import { Button, List, Row, Screen } from '../../components/kit';
import { useTie } from '../../hooks/community/people';
import { usePages } from '../../hooks/useApi';

const NOBODY = {
  icon: 'ban-outline',
  title: 'Nobody is blocked',
  message: 'You can block someone from their profile, or from one of their posts.',
};

function BlockedPerson({ person: { id, displayName } }) {
  const navigation = useNavigation();
  const block = useTie(`/blocks/${id}`);
  return (
    <Row>
      <NameButton name={displayName} onPress={() => navigation.push('Profile', { userId: id })} />
      <Button
        small
        kind="quiet"
        label="Unblock"
        aria-label={`Unblock ${displayName}`}
        busy={block.isPending}
        onPress={() => block.mutate(false)}
      />
    </Row>
  );
}

const renderPerson = (person) => <BlockedPerson person={person} />;

export function BlockedPeopleScreen() {
  return (
    <Screen title="Blocked people" scroll={false}>
      <List query={usePages('/blocks')} renderRow={renderPerson} empty={NOBODY} />
    </Screen>
  );
}
