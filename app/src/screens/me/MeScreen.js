import { StyleSheet } from 'react-native';
import { expo } from '../../../app.json';
import { ModeChoice } from '../../components/ModeChoice';
import {
  Avatar,
  Button,
  Column,
  Disclosure,
  IconButton,
  MenuRow,
  Row,
  Rule,
  Scroll,
  Section,
  Text,
} from '../../components/kit';
import { KYC_STATES } from '../../components/kyc/states';
import { DemoResetRow } from '../../components/me/DemoResetRow';
import { MenuGroup } from '../../components/me/MenuGroup';
import { useSignOut } from '../../components/me/useSignOut';
import { refresh } from '../../hooks/useApi';
import { useAccounts, useCapabilities, useUser } from '../../hooks/useCustomer';
import { colors } from '../../theme';

function IdentityCard({ user, opens }) {
  const { icon, title } = KYC_STATES[user.kycState];
  return (
    <Column style={styles.identity}>
      <Row gap={12} style={styles.person}>
        <Avatar name={user.displayName} size={56} />
        <Column grow>
          <Text variant="title" role="heading" numberOfLines={2}>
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

function SecurityGroup({ user, opens }) {
  const { mail, sms } = useCapabilities();
  const emailState = user.emailVerifiedAt ? 'Verified' : 'Not verified yet';
  return (
    <MenuGroup title="Sign-in and security">
      {mail && (
        <MenuRow
          icon="mail-outline"
          label="E-mail address"
          detail={emailState}
          onPress={opens('EmailAddress')}
        />
      )}
      {(sms || user.phone) && (
        <MenuRow
          icon="phone-portrait-outline"
          label="Phone number"
          detail={user.phone ?? 'Link one to sign in by code'}
          onPress={opens('PhoneNumber')}
        />
      )}
      <MenuRow icon="key-outline" label="Change password" onPress={opens('ChangePassword')} />
    </MenuGroup>
  );
}

export function MeScreen({ navigation }) {
  const user = useUser();
  const demo = useAccounts().find(({ kind }) => kind === 'demo');
  const signOut = useSignOut();
  const opens = (name, params) => () => navigation.navigate(name, params);

  return (
    <Scroll onRefresh={() => refresh('/me', '/accounts')}>
      <IdentityCard user={user} opens={opens} />
      <Section title="Mode">
        <ModeChoice />
      </Section>
      <MenuGroup title="Investing">
        <MenuRow icon="receipt-outline" label="Fee schedule" onPress={opens('FeeSchedule')} />
        <MenuRow icon="warning-outline" label="Risk disclosures" onPress={opens('Disclosures')} />
        {user.kycState === 'approved' && (
          <MenuRow icon="business-outline" label="Bank accounts" onPress={opens('BankAccounts')} />
        )}
        {demo && <DemoResetRow accountId={demo.id} />}
      </MenuGroup>
      <MenuGroup title="Alerts and community">
        <MenuRow
          icon="notifications-outline"
          label="Notification settings"
          onPress={opens('NotificationSettings')}
        />
        <MenuRow
          icon="people-outline"
          label="Your public profile"
          onPress={opens('Profile', { userId: user.id })}
        />
        <MenuRow icon="ban-outline" label="Blocked people" onPress={opens('BlockedPeople')} />
      </MenuGroup>
      <SecurityGroup user={user} opens={opens} />
      <Button
        kind="quiet"
        icon="log-out-outline"
        label="Sign out"
        busy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
      <Column>
        <Button kind="link" label="Close your account" onPress={opens('CloseAccount')} />
        <Disclosure />
        <Text variant="fine" align="center">
          Aliquot {expo.version}
        </Text>
      </Column>
    </Scroll>
  );
}

const styles = StyleSheet.create({
  identity: { paddingHorizontal: 14, borderRadius: 18, backgroundColor: colors.mist },
  person: { paddingVertical: 14 },
});
