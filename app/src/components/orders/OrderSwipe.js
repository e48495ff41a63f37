import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Column, Icon } from '../kit';

const hint = (icon, color) =>
  function renderHint() {
    return (
      <Column style={styles.hint}>
        <Icon name={icon} size={26} color={color} />
      </Column>
    );
  };
const AMEND_HINT = hint('create-outline', 'indigo');
const CANCEL_HINT = hint('close-circle-outline', 'red');

/** A swipe to the right amends, and one to the left asks to cancel. */
export function OrderSwipe({ actions, onDrag, onRest, children }) {
  const row = useRef(null);

  function act(direction) {
    row.current.close();
    if (direction === 'right') actions.amend();
    else actions.cancel();
  }

  return (
    <Swipeable
      ref={row}
      renderLeftActions={actions.canAmend ? AMEND_HINT : undefined}
      renderRightActions={actions.canCancel ? CANCEL_HINT : undefined}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={onDrag}
      onSwipeableWillOpen={act}
      onSwipeableClose={onRest}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  hint: { width: 96, alignItems: 'center', justifyContent: 'center' },
});
