import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors } from '../../theme';
import { Column, Icon, IconButton, Row } from '../kit';
import { DaySparkline } from '../quotes/DaySparkline';
import { InstrumentRow, openInstrument } from '../quotes/InstrumentRow';

const renderBin = () => (
  <View style={styles.bin}>
    <Icon name="trash-outline" size={22} color="red" />
  </View>
);

/** A live row that a swipe to the left removes. While `isEditing`, a button does too. */
export const WatchedRow = memo(function WatchedRow({ item, closes, isEditing, onRemove }) {
  const navigation = useNavigation();
  const swipe = useRef(null);
  const isSwiping = useRef(false);
  const remove = () => onRemove(item, { onError: () => swipe.current?.close() });
  // A mouse ends its swipe with a click.
  const open = (instrument) => isSwiping.current || openInstrument(navigation, instrument);
  return (
    <Swipeable
      ref={swipe}
      renderRightActions={renderBin}
      rightThreshold={80}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={remove}
    >
      <Row gap={0}>
        {isEditing && (
          <IconButton
            icon="remove-circle"
            color="red"
            label={`Remove ${item.symbol}`}
            onPress={remove}
          />
        )}
        <Column grow>
          <InstrumentRow instrument={item.instrument} onPress={open}>
            {!isEditing && <DaySparkline symbol={item.symbol} closes={closes} />}
          </InstrumentRow>
        </Column>
      </Row>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
    borderRadius: 14,
    backgroundColor: colors.redWash,
  },
});
