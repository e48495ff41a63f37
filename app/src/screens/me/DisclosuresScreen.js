import { DISCLOSURE } from '@aliquot/core/orders/labels';
import { Column, Notice, Screen, Text } from '../../components/kit';

const RISKS = {
  'You can lose money':
    'Prices fall as well as rise, and you may get back less than you put in, or nothing. Past returns do not predict future ones.',
  'Nothing here is advice':
    'News, briefs, the assistant and community posts take no account of your situation, and can be wrong or out of date. Every decision is yours.',
  'Orders and prices':
    'A market or stop order can fill far from the last price that you saw. A limit order may never fill. Trading can be halted without warning.',
  'Outside regular hours':
    'Fewer people trade in the extended and overnight sessions, so spreads are wider and prices jump more.',
  'Fractions of shares':
    'Fractions trade only in regular hours. They may carry no vote, and may have to be sold if you move to another broker.',
  Options:
    'An option that you buy can expire worthless. One that you write can oblige you to buy or sell shares at a far worse price than the market’s.',
  'The grey market':
    'Shares that have not yet listed can swing sharply. If the listing is cancelled, its trades are reversed.',
  Currencies:
    'What you hold in another currency gains or loses with its exchange rate, even when its price stands still.',
  'Auto-invest':
    'A plan buys on its dates whatever the price. It does not protect you from a falling market.',
  'The demo account':
    'Its fills are simulated. Real orders may fill later, in part, or at another price.',
};

export const DisclosuresScreen = () => (
  <Screen title="Risk disclosures">
    <Notice tone="warning">{DISCLOSURE}</Notice>
    {Object.entries(RISKS).map(([title, risk]) => (
      <Column key={title} gap={2}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text>{risk}</Text>
      </Column>
    ))}
  </Screen>
);
