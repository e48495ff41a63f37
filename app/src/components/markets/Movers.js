import { useState } from 'react';
import { Button, Chips, Section, Text, optionsFrom } from '../kit';
import { DaySparkline } from '../quotes/DaySparkline';
import { InstrumentRow } from '../quotes/InstrumentRow';

const SHOWN_AT_FIRST = 5;
const LISTS = optionsFrom({ gainers: 'Gainers', losers: 'Losers', active: 'Most traded' });
const NONE = {
  gainers: 'Nothing has risen in this session.',
  losers: 'Nothing has fallen in this session.',
  active: 'Nothing has traded in this session.',
};

export function Movers({ overview, sparklines }) {
  const [list, setList] = useState('gainers');
  const [showsAll, setShowsAll] = useState(false);
  const rows = overview[list];
  const toggle = rows.length > SHOWN_AT_FIRST && (
    <Button
      kind="link"
      label={showsAll ? 'Show fewer' : 'Show more'}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  return (
    <Section title="Top movers">
      <Chips label="Movers" options={LISTS} value={list} onChange={setList} />
      {rows.length === 0 && <Text color="grey">{NONE[list]}</Text>}
      {(showsAll ? rows : rows.slice(0, SHOWN_AT_FIRST)).map((instrument) => (
        <InstrumentRow key={instrument.symbol} instrument={instrument}>
          <DaySparkline symbol={instrument.symbol} closes={sparklines[instrument.symbol]} />
        </InstrumentRow>
      ))}
      {toggle}
    </Section>
  );
}
