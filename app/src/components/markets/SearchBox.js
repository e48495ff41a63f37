import { StyleSheet, View } from 'react-native';
import { Field, Icon, IconButton } from '../kit';

const LONGEST_QUERY = 100;

export function SearchBox({ value, onChange }) {
  return (
    <Field
      label="Symbol or name"
      placeholder="Apple, 700, D05…"
      value={value}
      onChangeText={onChange}
      maxLength={LONGEST_QUERY}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      before={
        <View style={styles.glass}>
          <Icon name="search" color="grey" />
        </View>
      }
      after={
        value !== '' && (
          <IconButton icon="close-circle" color="grey" label="Clear" onPress={() => onChange('')} />
        )
      }
    />
  );
}

/** The props of `Empty` for a search that found nothing. */
export function noMatchFor(words) {
  if (words.trim() === '') return { icon: 'search', title: 'Nothing is listed yet' };
  return {
    icon: 'search',
    title: `No match for “${words.trim()}”`,
    message: 'Try the company’s name, or a symbol such as AAPL, 700 or D05.',
  };
}

const styles = StyleSheet.create({ glass: { paddingLeft: 12 } });
