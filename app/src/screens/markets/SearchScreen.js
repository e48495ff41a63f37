import { isGrey, isOption } from '@aliquot/core/instruments';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, Column, List, Screen, Section } from '../../components/kit';
import { SearchBox, noMatchFor } from '../../components/markets/SearchBox';
import { openInstrument } from '../../components/quotes/InstrumentRow';
import { WatchableRow } from '../../components/watchlist/WatchableRow';
import { useInstrumentSearch } from '../../hooks/markets';
import { useIsPro } from '../../hooks/useCustomer';
import { usePreferences } from '../../store/preferences';
import { space } from '../../theme';

const MOST_RECENT = 5;

const forgetAll = () => usePreferences.setState({ recentSearches: [] });

function remember(instrument) {
  usePreferences.setState(({ recentSearches }) => {
    const others = recentSearches.filter(({ symbol }) => symbol !== instrument.symbol);
    return { recentSearches: [instrument, ...others].slice(0, MOST_RECENT) };
  });
}

function RecentSearches({ renderRow }) {
  const isPro = useIsPro();
  const recent = usePreferences(({ recentSearches }) => recentSearches).filter(
    (instrument) => isPro || !(isGrey(instrument) || isOption(instrument)),
  );
  if (recent.length === 0) return null;
  const clear = (
    <Button kind="link" label="Clear" aria-label="Clear recent searches" onPress={forgetAll} />
  );
  return (
    <Section title="Recent" action={clear}>
      {recent.map(renderRow)}
    </Section>
  );
}

export function SearchScreen({ navigation }) {
  const [words, setWords] = useState('');
  const query = useInstrumentSearch(words);

  function open(instrument) {
    remember(instrument);
    openInstrument(navigation, instrument);
  }
  const renderRow = (each) => <WatchableRow key={each.symbol} instrument={each} onPress={open} />;
  const beforeTyping = (
    <Column gap={space.gutter}>
      <RecentSearches renderRow={renderRow} />
      {query.data?.length > 0 && <Section title="Most traded" />}
    </Column>
  );

  return (
    <Screen title="Search" scroll={false}>
      <View style={styles.box}>
        <SearchBox value={words} onChange={setWords} />
      </View>
      <List
        query={query}
        renderRow={renderRow}
        header={words.trim() === '' ? beforeTyping : null}
        empty={noMatchFor(words)}
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: space.gutter, paddingVertical: 8 } });
