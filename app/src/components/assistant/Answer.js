import { formatDate } from '@aliquot/core/dates';
import { useNavigation } from '@react-navigation/native';
import { formatMoment } from '../../utils/time';
import { Button, Column, Row, Text } from '../kit';
import { AnswerCard } from './AnswerCard';

const formatAsOf = (asOf) => (asOf.includes('T') ? formatMoment(asOf) : formatDate(asOf));

function Actions({ actions }) {
  const navigation = useNavigation();
  return (
    <Row wrap>
      {actions.map(({ label, screen, params }) => (
        <Button
          key={label}
          small
          kind="quiet"
          label={label}
          onPress={() => navigation.navigate(screen, params, { pop: screen === 'Tabs' })}
        />
      ))}
    </Row>
  );
}

/** A finished answer: its text, cards and actions, then how it was read and where it came from. */
export function Answer({ record: { answer, reading, cards, actions, sources } }) {
  const paragraphs = answer.split('\n\n').filter((paragraph) => paragraph !== reading);
  return (
    <>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      {cards.map((card, index) => (
        <AnswerCard key={index} card={card} />
      ))}
      {actions.length > 0 && <Actions actions={actions} />}
      {(reading !== null || sources.length > 0) && (
        <Column>
          {reading !== null && <Text variant="fine">{reading}</Text>}
          {sources.map(({ name, asOf }) => (
            <Text key={name} variant="fine">
              Source: {name}
              {asOf !== null && ` · ${formatAsOf(asOf)}`}
            </Text>
          ))}
        </Column>
      )}
    </>
  );
}
