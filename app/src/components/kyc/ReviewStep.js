import { countryOf } from '@aliquot/core/countries';
import { formatDate } from '@aliquot/core/dates';
import { Button, Column, FigureRow, Notice, Panel, Section, Text } from '../kit';
import { IdPhoto } from './PhotoStep';

export function ReviewStep({ form: { values }, questions, onEdit }) {
  const editable = (title, field) => ({
    title,
    action: (
      <Button kind="link" label="Edit" aria-label={`Edit ${title}`} onPress={() => onEdit(field)} />
    ),
  });
  return (
    <>
      <Section {...editable('Details', 'legalName')}>
        <Panel>
          <FigureRow label="Name" value={values.legalName} />
          <FigureRow label="Date of birth" value={formatDate(values.dob)} />
          <FigureRow label="Country" value={countryOf(values.country).name} />
          <FigureRow label="Tax ID" value={values.taxId.toUpperCase()} />
        </Panel>
      </Section>
      <Section {...editable('ID photo', 'idImage')}>
        <IdPhoto photo={values.idImage} />
        <Notice icon="lock-closed">
          Your ID photo and tax ID are stored encrypted. Only our compliance team sees them.
        </Notice>
      </Section>
      <Section {...editable('Answers', 'riskAnswers')}>
        <Panel>
          {questions.map(({ id, text, options }) => (
            <Column key={id} accessible>
              <Text variant="caption">{text}</Text>
              <Text variant="strong">
                {options.find((option) => option.id === values.riskAnswers[id]).text}
              </Text>
            </Column>
          ))}
        </Panel>
      </Section>
    </>
  );
}
