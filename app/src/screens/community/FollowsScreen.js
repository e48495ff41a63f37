import { NameButton } from '../../components/community/Byline';
import { FollowButton } from '../../components/community/FollowButton';
import { List, Row, Screen } from '../../components/kit';
import { usePages } from '../../hooks/useApi';

const NOBODY = {
  icon: 'people-outline',
  title: 'You follow nobody yet',
  message: 'Follow people from their profiles, and tickers from their pages.',
};

export function FollowsScreen({ navigation }) {
  const renderFollow = ({ targetUserId: userId, targetSymbol: symbol, name }) => (
    <Row>
      <NameButton
        name={name}
        detail={symbol}
        onPress={() =>
          symbol ? navigation.push('Stock', { symbol }) : navigation.push('Profile', { userId })
        }
      />
      <FollowButton {...{ userId, symbol, name }} isFollowed />
    </Row>
  );
  return (
    <Screen title="Following" scroll={false}>
      <List query={usePages('/follows')} renderRow={renderFollow} empty={NOBODY} />
    </Screen>
  );
}
