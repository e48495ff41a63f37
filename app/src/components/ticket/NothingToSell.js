import { ZERO } from '@aliquot/core/decimal';
import { Empty } from '../kit';

/** Stands in for the fields of a sale that no quantity could make valid. */
export function NothingToSell({ form }) {
  const { instrument, holding } = form.context;
  if (ZERO.lt(holding.qty)) {
    return (
      <Empty
        icon="lock-closed-outline"
        title={`All your ${instrument.symbol} shares are reserved`}
        message="Open orders or written calls have claimed them. Cancel or close one to free its shares."
      />
    );
  }
  return (
    <Empty
      icon="pie-chart-outline"
      title={`You own no ${instrument.symbol} yet`}
      message="You can sell only shares that this account holds."
      action={{ label: 'Buy instead', onPress: () => form.choose({ side: 'buy' }) }}
    />
  );
}
