import { useQuotes } from '../../store/quotes';
import { changeColor } from '../../utils/colors';
import { Sparkline } from '../charts/Sparkline';

/** A session's closes against the previous close. A tick redraws it only when the day's colour turns. */
export function DaySparkline({ symbol, closes, ...size }) {
  const prevClose = useQuotes((quotes) => quotes[symbol]?.prevClose);
  const color = useQuotes((quotes) => changeColor(quotes[symbol]?.change));
  return <Sparkline values={closes} baseline={prevClose} color={color} {...size} />;
}
