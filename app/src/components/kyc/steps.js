import { formatDate } from '@aliquot/core/dates';
import { format } from 'date-fns/format';
import { subYears } from 'date-fns/subYears';
import { StyleSheet } from 'react-native';
import { serverNow } from '../../api/server-clock';
import { colors } from '../../theme';
import { CountryField, countryOf } from '../auth/CountryField';
import { Column, DateField, FigureRow, FormField, Icon, Notice, Panel, Text, Touch } from '../kit';
import { IdPhoto, PhotoStep } from './PhotoStep';

function DetailsStep({ form }) {
  return (
    <>
      <FormField
        form={form}
        name="legalName"
        label="Legal name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <DateField
        label="Date of birth"
        hint="You must be 18 or older"
        value={form.values.dob}
        latest={format(subYears(serverNow(), 18), 'yyyy-MM-dd')}
        error={form.touched.dob && form.errors.dob}
        onChange={(dob) => form.setFieldValue('dob', dob)}
      />
      <CountryField form={form} label="Country of residence" />
      <FormField
        form={form}
        name="taxId"
        label="Tax ID"
        hint="Such as your NRIC, HKID or Social Security number"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}

function Question({ text, options, answer, isMissed, onAnswer }) {
  return (
    <Column gap={6} role="radiogroup" aria-label={text}>
      <Text variant="strong">{text}</Text>
      {isMissed && (
        <Text variant="caption" color="red">
          Choose one
        </Text>
      )}
      {options.map((option) => (
        <Touch
          key={option.id}
          role="radio"
          aria-checked={option.id === answer}
          onPress={() => onAnswer(option.id)}
          style={[styles.option, option.id === answer && styles.chosen]}
        >
          <Icon name={option.id === answer ? 'radio-button-on' : 'radio-button-off'} />
          <Text grow>{option.text}</Text>
        </Touch>
      ))}
    </Column>
  );
}

function QuestionsStep({ form, questions }) {
  const { riskAnswers } = form.values;
  return questions.map(({ id, ...question }) => (
    <Question
      key={id}
      {...question}
      answer={riskAnswers[id]}
      isMissed={form.touched.riskAnswers && !riskAnswers[id]}
      onAnswer={(answer) => form.setFieldValue('riskAnswers', { ...riskAnswers, [id]: answer })}
    />
  ));
}

function ReviewStep({ form: { values } }) {
  return (
    <>
      <Panel>
        <FigureRow label="Legal name" value={values.legalName} />
        <FigureRow label="Date of birth" value={formatDate(values.dob)} />
        <FigureRow label="Country" value={countryOf(values.country).name} />
        <FigureRow label="Tax ID" value={values.taxId.toUpperCase()} />
      </Panel>
      <IdPhoto photo={values.idImage} />
      <Notice icon="lock-closed">
        Your ID photo and tax ID are stored encrypted. Only our compliance team sees them.
      </Notice>
    </>
  );
}

export const STEPS = [
  {
    title: 'About you',
    lead: 'Exactly as on your ID.',
    fields: ['legalName', 'dob', 'country', 'taxId'],
    Fields: DetailsStep,
  },
  {
    title: 'Your ID',
    lead: 'A passport or identity card.',
    fields: ['idImage'],
    Fields: PhotoStep,
  },
  {
    title: 'Your investing',
    lead: 'There are no wrong answers.',
    fields: ['riskAnswers'],
    Fields: QuestionsStep,
  },
  { title: 'Check and send', lead: 'Is everything right?', fields: [], Fields: ReviewStep },
];

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: colors.mist,
  },
  chosen: { backgroundColor: colors.lavender },
});
