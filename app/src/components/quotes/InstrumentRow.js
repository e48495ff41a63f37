import { isOption, titleOf } from '@aliquot/core/instruments';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Tag, Text } from '../kit';
import { PriceCell } from './LivePrice';

export const openInstrument = (navigation, instrument) =>
  navigation.navigate(isOption(instrument) ? 'OptionContract' : 'Stock', {
    symbol: instrument.symbol,
  });

export const MarketTag = ({ market }) =>
  market === 'HK_GREY' ? <Tag label="HK grey" tone="warning" /> : <Tag label={market} />;

/** An instrument with its live price. It opens the stock page, unless given its own `onPress`. */
export const InstrumentRow = memo(function InstrumentRow({
  instrument,
  onPress,
  footer,
  children,
}) {
  const navigation = useNavigation();
  const openPage = () => openInstrument(navigation, instrument);
  return (
    <Card onPress={onPress ? () => onPress(instrument) : openPage} style={styles.card}>
      <Row>
        <Column grow>
          <Row gap={6} wrap>
            <Text variant="strong">{titleOf(instrument)}</Text>
            <MarketTag market={instrument.market} />
          </Row>
          <Text variant="fine" numberOfLines={1}>
            {instrument.name}
          </Text>
        </Column>
        {children}
        <PriceCell instrument={instrument} />
      </Row>
      {footer}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { paddingVertical: 11, paddingHorizontal: 12 } });
