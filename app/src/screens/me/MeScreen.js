import { expo } from '../../../app.json';
import { ModeChoice } from '../../components/ModeChoice';
import { Button, Column, Disclosure, MenuRow, Scroll, Section, Text } from '../../components/kit';
import { DemoResetRow } from '../../components/me/DemoResetRow';
import { IdentityCard } from '../../components/me/IdentityCard';
import { MenuGroup } from '../../components/me/MenuGroup';
import { useSignOut } from '../../hooks/useSignOut';
import { refresh } from '../../hooks/useApi';
import { chooseAccount, useAccounts, useCapabilities, useUser } from '../../hooks/useCustomer';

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

  function openFunding() {
    chooseAccount('live');
    navigation.navigate('Trade', { section: 'funding' });
  }

  return (
    <Scroll onRefresh={() => refresh('/me', '/accounts')}>
      <IdentityCard user={user} opens={opens} />
      <Section title="Mode">
        <ModeChoice />
      </Section>
      {user.kycState === 'approved' && (
        <MenuGroup title="Money">
          <MenuRow
            icon="wallet-outline"
            label="Deposit, withdraw and convert"
            onPress={openFunding}
          />
          <MenuRow icon="business-outline" label="Bank accounts" onPress={opens('BankAccounts')} />
        </MenuGroup>
      )}
      <MenuGroup title="Investing">
        <MenuRow icon="receipt-outline" label="Fee schedule" onPress={opens('FeeSchedule')} />
        <MenuRow icon="warning-outline" label="Risk disclosures" onPress={opens('Disclosures')} />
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
