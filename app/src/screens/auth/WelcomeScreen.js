import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { WelcomeArt } from '../../components/art/WelcomeArt';
import { Button, Column, Disclosure, Icon, Row, Screen, Text } from '../../components/kit';
import { colors, space } from '../../theme';

const PROMISES = [
  ['pie-chart-outline', 'Own part of a share from USD 1'],
  ['globe-outline', 'US, Singapore and Hong Kong'],
  ['receipt-outline', 'Every fee shown before you buy'],
];

export function WelcomeScreen({ navigation }) {
  const footer = (
    <>
      <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
      <Button kind="quiet" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      <Disclosure />
    </>
  );
  return (
    <Screen footer={footer}>
      <LinearGradient
        colors={[colors.lavender, colors.lavender, colors.white]}
        locations={[0, 0.75, 1]}
        style={styles.stage}
      >
        <View style={styles.art}>
          <WelcomeArt />
        </View>
      </LinearGradient>
      <Column>
        <Text variant="display" role="heading" align="center">
          Aliquot
        </Text>
        <Text color="grey" align="center">
          Your exact share of the markets
        </Text>
      </Column>
      <Column gap={space.gap} style={styles.promises}>
        {PROMISES.map(([icon, promise]) => (
          <Row key={icon} gap={space.gap}>
            <Icon name={icon} />
            <Text weight={500} style={styles.promise}>
              {promise}
            </Text>
          </Row>
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 150, margin: -space.gutter },
  art: { position: 'absolute', inset: space.gutter },
  promises: { alignSelf: 'center', maxWidth: '100%' },
  promise: { flexShrink: 1 },
});
