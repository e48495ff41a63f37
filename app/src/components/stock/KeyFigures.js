import { higher, lower } from '@aliquot/core/candles';
import { formatCompact, formatNumber, formatPrice } from '@aliquot/core/format';
import { priceOrNull } from '@aliquot/core/quotes';
import { valuationAt } from '@aliquot/core/ratios';
import { instrumentPath } from '../../hooks/markets';
import { useApi } from '../../hooks/useApi';
import { useQuote } from '../../hooks/useQuote';
import { Loaded, Panel, Section, Tag, Text } from '../kit';
import { FigureGrid } from '../markets/FigureGrid';
import { SampleTag } from '../markets/SampleTag';
import { valuationFigures } from '../markets/ValuationColumns';
import { RangeTrack } from './RangeTrack';
import { DividendNotice } from './StockNotices';

function figuresOf(instrument, quote, figures) {
  const ofTheDay = [
    { label: 'Open', value: formatPrice(quote.open) },
    { label: 'Prev. close', value: formatPrice(quote.prevClose) },
  ];
  if (instrument.type === 'index') return ofTheDay;
  return [
    ...ofTheDay,
    { label: 'Volume', value: formatCompact(quote.volume) },
    { label: 'Bid', value: formatPrice(quote.bid) },
    { label: 'Ask', value: formatPrice(quote.ask) },
    { label: 'Avg. volume', value: formatCompact(figures.averageVolume) },
    ...valuationFigures(instrument, valuationAt(priceOrNull(quote.last), figures)),
    { label: 'Shares', value: formatCompact(figures.sharesOutstanding) },
    { label: 'EPS', value: formatPrice(figures.eps) },
    { label: 'Lot size', value: formatNumber(instrument.lotSize) },
  ];
}

function LiveFigures({ instrument, figures }) {
  const quote = useQuote(instrument.symbol) ?? {};
  const { yearLow, yearHigh } = figures;
  return (
    <Panel>
      <RangeTrack label="Day range" low={quote.low} high={quote.high} price={quote.last} />
      <RangeTrack
        label="52-week range"
        low={yearLow && lower(yearLow, quote.low ?? yearLow)}
        high={yearHigh && higher(yearHigh, quote.high ?? yearHigh)}
        price={quote.last}
      />
      <FigureGrid figures={figuresOf(instrument, quote, figures)} />
    </Panel>
  );
}

export function KeyFigures({ instrument }) {
  const query = useApi(`${instrumentPath(instrument.symbol)}/key-figures`);
  const { sector, about } = query.data ?? {};
  const tags = (
    <>
      {sector && <Tag label={sector} />}
      <SampleTag of={[query.data]} />
    </>
  );
  return (
    <Section title="Key figures" action={tags}>
      <Loaded query={query}>{(figures) => <LiveFigures {...{ instrument, figures }} />}</Loaded>
      <DividendNotice instrument={instrument} />
      {about && <Text color="grey">{about}</Text>}
    </Section>
  );
}
