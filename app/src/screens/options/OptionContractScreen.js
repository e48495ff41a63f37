import { ZERO } from '@aliquot/core/decimal';
import { titleOf } from '@aliquot/core/instruments';
import { marketPrice } from '@aliquot/core/quotes';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  Disclosure,
  Loaded,
  Notice,
  Row,
  Screen,
  Section,
} from '../../components/kit';
import {
  ContractMarket,
  ContractTags,
  ContractTerms,
} from '../../components/options/ContractFigures';
import { Greeks } from '../../components/options/Greeks';
import { useHasOptions } from '../../components/options/OptionsGuard';
import { Payoff } from '../../components/options/Payoff';
import { useContract } from '../../components/options/useContract';
import { HeldPosition } from '../../components/portfolio/PositionCard';
import { InstrumentRow } from '../../components/quotes/InstrumentRow';
import { PriceHeadline } from '../../components/quotes/LivePrice';
import { usePortfolio } from '../../hooks/portfolio/usePortfolio';
import { refresh, refreshAccounts, useApi } from '../../hooks/useApi';
import { useQuote } from '../../hooks/useQuote';

const usePosition = (symbol) =>
  usePortfolio().data?.positions.find((each) => each.symbol === symbol);

/** The payoff of the position or, without one, of buying a contract now. */
function AtExpiry({ instrument, position }) {
  const quote = useQuote(instrument.symbol);
  const shareCost = usePosition(instrument.underlying)?.avgCost;
  const premium = position?.avgCost ?? marketPrice(quote, 'buy');
  if (premium === null) return null;
  return (
    <Section title="At expiry">
      <Card>
        <Payoff
          instrument={instrument}
          qty={position?.qty ?? '1'}
          premium={premium}
          shareCost={shareCost}
        />
      </Card>
    </Section>
  );
}

function Underlying({ symbol }) {
  const instrument = useApi(`/instruments/${encodeURIComponent(symbol)}`).data;
  return instrument ? <InstrumentRow instrument={instrument} /> : null;
}

function Details({ contract, position }) {
  const { instrument, hasEnded } = contract;
  return (
    <>
      {hasEnded ? (
        <Notice>
          This contract no longer trades. Your activity list shows how any that you held ended.
        </Notice>
      ) : (
        <>
          <Row spread>
            <PriceHeadline instrument={instrument} />
            <ContractTags contract={contract} />
          </Row>
          <ContractMarket symbol={instrument.symbol} />
        </>
      )}
      <HeldPosition symbol={instrument.symbol} />
      {!hasEnded && (
        <>
          <AtExpiry instrument={instrument} position={position} />
          <Section title="Volatility and Greeks">
            <Card>
              <Greeks instrument={instrument} />
            </Card>
          </Section>
        </>
      )}
      <Section title="The contract">
        <ContractTerms contract={contract} />
        <Underlying symbol={instrument.underlying} />
      </Section>
      <Disclosure />
    </>
  );
}

/** Without access to options, a position can still be closed. */
function Actions({ instrument: { symbol, underlying }, position }) {
  const navigation = useNavigation();
  const trade = (side) => () => navigation.navigate('Ticket', { symbol, side });
  if (useHasOptions()) {
    return (
      <Row>
        <Button grow kind="buy" label="Buy" onPress={trade('buy')} />
        <Button grow kind="sell" label="Sell" onPress={trade('sell')} />
      </Row>
    );
  }
  return position ? (
    <Button label="Close position" onPress={trade(ZERO.gt(position.qty) ? 'buy' : 'sell')} />
  ) : (
    <Button
      kind="quiet"
      label="Set up options"
      onPress={() => navigation.navigate('OptionChain', { symbol: underlying })}
    />
  );
}

export function OptionContractScreen({ route }) {
  const query = useContract(route.params.symbol);
  const { instrument, hasEnded } = query.data ?? {};
  const position = usePosition(instrument?.symbol);
  return (
    <Screen
      title={instrument ? titleOf(instrument) : 'Option'}
      onRefresh={() => Promise.all([refresh('/options/contracts'), refreshAccounts()])}
      footer={instrument && !hasEnded && <Actions instrument={instrument} position={position} />}
    >
      <Loaded query={query}>
        {(contract) => <Details contract={contract} position={position} />}
      </Loaded>
    </Screen>
  );
}
