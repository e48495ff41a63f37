import { formatDate } from '@aliquot/core/dates';
import { useDrifting } from '../../hooks/markets';
import { Section, Text } from '../kit';
import { InstrumentRow } from '../quotes/InstrumentRow';
import { MarketHours } from './MarketHours';

/** Today's grey-market listings. On most days there is none, and this draws nothing. */
export function GreyMarket() {
  const { data: listings = [] } = useDrifting('/grey-market');
  if (listings.length === 0) return null;
  return (
    <Section title="Grey market today">
      <MarketHours market="HK_GREY" />
      {listings.map((listing) => (
        <InstrumentRow
          key={listing.symbol}
          instrument={listing}
          footer={<Text variant="fine">Lists on {formatDate(listing.listingDate)}</Text>}
        />
      ))}
    </Section>
  );
}
