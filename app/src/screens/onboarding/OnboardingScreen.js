import { StyleSheet } from 'react-native';
import { ModeChoice } from '../../components/ModeChoice';
import { Intro } from '../../components/forms/Intro';
import { Button, Disclosure, Row, Screen, Text } from '../../components/kit';
import { useSignOut } from '../../hooks/useSignOut';
import { useOpenDemo, useUser } from '../../hooks/useCustomer';

export function OnboardingScreen({ navigation }) {
  const { displayName } = useUser();
  const openDemo = useOpenDemo();
  const signOut = useSignOut();
  const footer = (
    <>
      <Text variant="caption" align="center">
        Practise with USD 100,000 of virtual money.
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
      <Row style={styles.greeting}>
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
      <Intro scene="sprout" title="How do you like to invest?">
        You can change this later in Me.
      </Intro>
      <ModeChoice />
    </Screen>
  );
}

const styles = StyleSheet.create({ greeting: { marginVertical: -12 } });
