import { formatMoney } from '@aliquot/core/format';
import { FigureRow, Panel, Scroll } from '../../components/kit';
import { useAccount } from '../../hooks/useCustomer';

export function TradeScreen() {
  return (
    <Scroll>
      <Panel>
        {useAccount().balances.map(({ currency, available }) => (
          <FigureRow key={currency} label="Available" value={formatMoney(available, currency)} />
        ))}
      </Panel>
    </Scroll>
  );
}
