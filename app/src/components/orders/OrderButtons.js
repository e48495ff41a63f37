import { Button, Row } from '../kit';

/** Amend and Cancel, for the `actions` that `useOrderActions` gives. */
export function OrderButtons({ actions, small, style }) {
  return (
    <Row style={style}>
      <Button
        grow
        small={small}
        kind="quiet"
        label="Amend"
        disabled={!actions.canAmend}
        onPress={actions.amend}
      />
      <Button
        grow
        small={small}
        kind="danger"
        label="Cancel"
        disabled={!actions.canCancel}
        busy={actions.isCancelling}
        onPress={actions.cancel}
      />
    </Row>
  );
}
