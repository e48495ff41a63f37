import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { Avatar, Column, IconButton, MenuRow, Row, Rule, Text } from '../kit';
import { KYC_STATES } from '../kyc/states';

export function IdentityCard({ user, opens }) {
  const { icon, title } = KYC_STATES[user.kycState];
  return (
    <Column style={styles.identity}>
      <Row gap={12} style={styles.person}>
        <Avatar name={user.displayName} size={56} />
        <Column grow>
          <Text variant="heading" role="heading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
        <IconButton icon="create-outline" label="Change your name" onPress={opens('DisplayName')} />
      </Row>
      <Rule />
      <MenuRow icon={icon} label={title} onPress={opens('AccountOpening')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  identity: { paddingHorizontal: 14, borderRadius: 18, backgroundColor: colors.mist },
  person: { paddingVertical: 14 },
});
