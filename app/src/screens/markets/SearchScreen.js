import { useState } from 'react';
import { Field, Screen } from '../../components/kit';
import { InstrumentRow } from '../../components/quotes/InstrumentRow';
import { useApi } from '../../hooks/useApi';

export function SearchScreen() {
  const [q, setQuery] = useState('');
  const { data = [] } = useApi('/instruments', { q, limit: 20 }, { enabled: q.trim() !== '' });
  return (
    <Screen title="Search">
      <Field label="Symbol or name" value={q} onChangeText={setQuery} autoFocus />
      {data.map((instrument) => (
        <InstrumentRow key={instrument.symbol} instrument={instrument} />
      ))}
    </Screen>
  );
}
