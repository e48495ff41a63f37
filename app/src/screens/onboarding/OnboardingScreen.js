import { ModeChoice } from '../../components/ModeChoice';
import { Button, Column, Disclosure, Row, Screen, Text } from '../../components/kit';
import { useSignOut } from '../../components/me/useSignOut';
import { useOpenDemo, useUser } from '../../hooks/useCustomer';

export function OnboardingScreen({ navigation }) {
  const { displayName } = useUser();
  const openDemo = useOpenDemo();
  const signOut = useSignOut();
  const footer = (
    <>
      <Text variant="caption" align="center">
        The demo comes with USD 100,000 of practice money.
      </Text>
      <Button label="Try demo" busy={openDemo.isPending} onPress={() => openDemo.mutate()} />
      <Button
        kind="quiet"
        label="Open live account"
        onPress={() => navigation.navigate('AccountOpening')}
      />
      <Disclosure />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column gap={4}>
        <Row>
          <Text color="grey" numberOfLines={1} grow>
            Hello, {displayName}
          </Text>
          <Button
            kind="link"
            label="Sign out"
            busy={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        </Row>
        <Text variant="title" role="heading">
          How do you like to invest?
        </Text>
        <Text color="grey">You can change this at any time in Me.</Text>
      </Column>
      <ModeChoice />
    </Screen>
  );
}
