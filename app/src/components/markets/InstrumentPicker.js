import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useInstrumentSearch } from '../../hooks/markets';
import { Column, Empty, Loaded, Sheet } from '../kit';
import { InstrumentRow } from '../quotes/InstrumentRow';
import { SearchBox, noMatchFor } from './SearchBox';

/** A search sheet. Render it while it is open, and stop once `onPick` has had its instrument. */
export function InstrumentPicker({ params, onPick, onClose }) {
  const [words, setWords] = useState('');
  const query = useInstrumentSearch(words, params);
  // The sheet keeps its height, so that the field stays under the finger as results come and go.
  const minHeight = useWindowDimensions().height * 0.75;
  const rowOf = (each) => <InstrumentRow key={each.symbol} instrument={each} onPress={onPick} />;
  return (
    <Sheet title="Choose a stock or fund" onClose={onClose}>
      <SearchBox value={words} onChange={setWords} />
      <Column style={{ minHeight }}>
        <Column gap={10}>
          <Loaded query={query}>
            {(found) => (found.length > 0 ? found.map(rowOf) : <Empty {...noMatchFor(words)} />)}
          </Loaded>
        </Column>
      </Column>
    </Sheet>
  );
}
