import { formatCompact, formatPrice } from '@aliquot/core/format';
import { FIELDS_OF_TYPE } from '@aliquot/core/orders/choices';
import { levelsFor } from '@aliquot/core/orders/matching';
import { oppositePrice } from '@aliquot/core/quotes';
import { StyleSheet, View } from 'react-native';
import { useQuote } from '../../hooks/useQuote';
import { usePreferences } from '../../store/preferences';
import { colors, tones } from '../../theme';
import { Column, IconButton, Row, Text, Touch } from '../kit';

const MOST_LEVELS = 5;
const BID = { name: 'Bid', takenBy: 'sell', tone: tones.good, anchor: { right: 0 } };
const ASK = { name: 'Ask', takenBy: 'buy', tone: tones.bad, anchor: { left: 0 } };

const levelsOf = (quote, { takenBy }) =>
  oppositePrice(quote, takenBy) ? levelsFor(quote, takenBy).slice(0, MOST_LEVELS) : [];

function Level({ book, level: [price, size] = [], fullness, isBest, onPick }) {
  const shownSize = size == null ? '' : formatCompact(size);
  return (
    <Touch
      aria-label={`${book.name} ${formatPrice(price)}${shownSize && `, size ${shownSize}`}`}
      disabled={!price || !onPick}
      onPress={() => onPick(price)}
      style={styles.level}
    >
      <View
        style={[
          styles.bar,
          book.anchor,
          { width: `${fullness * 100}%`, backgroundColor: book.tone.ground },
        ]}
      />
      <Row spread gap={2} style={book === ASK && styles.mirrored}>
        <Column>
          {isBest && (
            <Text variant="fine" weight={600} align={book === ASK ? 'right' : undefined}>
              {book.name}
            </Text>
          )}
          {Boolean(shownSize) && (
            <Text variant="fine" align={book === ASK ? 'right' : undefined}>
              {shownSize}
            </Text>
          )}
        </Column>
        <Text variant="strong" color={book.tone.text}>
          {formatPrice(price)}
        </Text>
      </Row>
    </Touch>
  );
}

/** The best bid and ask, which open to five levels. A tap on one sets the order's price. */
export function Depth({ symbol, orderType, onChoose }) {
  const quote = useQuote(symbol);
  const isOpen = usePreferences(({ showsDepth }) => Boolean(showsDepth));
  const books = [BID, ASK].map((book) => [book, levelsOf(quote, book)]);
  const deepest = Math.max(1, ...books.map(([, levels]) => levels.length));
  const largest = Math.max(
    ...books.flatMap(([, levels]) => levels.map(([, size]) => Number(size))),
  );
  const rowCount = isOpen ? deepest : 1;

  function pick(price) {
    const fields = FIELDS_OF_TYPE[orderType];
    if (fields.length === 0) onChoose({ orderType: 'limit', limitPrice: price });
    else onChoose({ [fields.includes('limitPrice') ? 'limitPrice' : 'stopPrice']: price });
  }

  return (
    <Row gap={0} top>
      <Column grow gap={2}>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap={2}>
            {books.map(([book, levels]) => (
              <Level
                key={book.name}
                book={book}
                level={levels[index]}
                fullness={rowCount > 1 ? Number(levels[index]?.[1]) / largest || 0 : 1}
                isBest={index === 0}
                onPick={onChoose && pick}
              />
            ))}
          </Row>
        ))}
      </Column>
      {deepest > 1 && (
        <IconButton
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={isOpen ? 'Hide depth' : 'Show depth'}
          onPress={() => usePreferences.setState({ showsDepth: !isOpen })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  level: {
    flex: 1,
    paddingHorizontal: 8,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.white,
  },
  mirrored: { flexDirection: 'row-reverse' },
  bar: { position: 'absolute', top: 0, bottom: 0 },
});
