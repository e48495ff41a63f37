import { splitCashtags } from '@aliquot/core/posts';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Text } from '../kit';

/** A post's words, in which each cashtag opens its stock. */
export function TaggedText({ text, cashtags }) {
  const navigation = useNavigation();
  const partOf = ({ text: words, symbol }, index) =>
    symbol ? (
      <Text
        key={index}
        role="link"
        variant="strong"
        color="indigo"
        style={styles.tag}
        onPress={() => navigation.push('Stock', { symbol })}
      >
        {words}
      </Text>
    ) : (
      words
    );
  return <Text>{splitCashtags(text, (symbol) => cashtags.includes(symbol)).map(partOf)}</Text>;
}

const styles = StyleSheet.create({ tag: { textDecorationLine: 'underline' } });
