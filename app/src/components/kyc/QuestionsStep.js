import { RadioRows } from '../forms/RadioRows';

export function QuestionsStep({ form, questions }) {
  const { riskAnswers } = form.values;
  return questions.map(({ id, text, options }) => (
    <RadioRows
      key={id}
      label={text}
      labelVariant="heading"
      options={options.map((option) => ({ value: option.id, label: option.text }))}
      value={riskAnswers[id]}
      error={form.touched.riskAnswers && !riskAnswers[id] && 'Choose one'}
      onChange={(answer) => form.setFieldValue(`riskAnswers.${id}`, answer)}
    />
  ));
}
