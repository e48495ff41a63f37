import { checkCountry } from '@aliquot/core/countries';
import { checkBirthDate, checkLegalName, checkTaxId } from '@aliquot/core/credentials';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { mixed } from 'yup';
import { api } from '../../api/client';
import { serverNow } from '../../api/server-clock';
import { refresh } from '../../hooks/useApi';
import { useForm } from '../../hooks/useForm';
import { UPLOAD, formWithPhotos } from '../../services/photos';
import { ruledBy } from '../../utils/forms';
import { FormScreen } from '../forms/FormScreen';
import { Intro } from '../forms/Intro';
import { Column, Row, showFailure } from '../kit';
import { ProgressRing } from './ProgressRing';
import { STEPS } from './steps';

const BLANK = { legalName: '', dob: '', country: '', taxId: '', idImage: null, riskAnswers: {} };

const rulesFor = (questions) => ({
  legalName: ruledBy(checkLegalName),
  dob: ruledBy((dob) => checkBirthDate(dob, format(serverNow(), 'yyyy-MM-dd'))),
  country: ruledBy(checkCountry),
  taxId: ruledBy(checkTaxId),
  idImage: mixed().required('Add a photo of your ID'),
  riskAnswers: mixed().test('answered', 'Answer every question', (answers) =>
    questions.every(({ id }) => answers[id]),
  ),
});

async function send({ idImage, riskAnswers, submittedAt, ...details }) {
  const fields = { ...details, riskAnswers: JSON.stringify(riskAnswers) };
  try {
    await api.post('/kyc', formWithPhotos(fields, 'idImage', [idImage]), UPLOAD);
  } catch (error) {
    // An earlier try arrived, though its answer did not.
    if (error.code !== 'already_applied') throw error;
  }
  await refresh('/me', '/accounts', '/kyc');
}

/** The steps of an application. `earlier` fills in what a rejected one held. */
export function ApplicationForm({ title, questions, earlier }) {
  const [index, setIndex] = useState(0);
  const [isEditing, setEditing] = useState(false);
  const step = STEPS[index];
  const isLast = index === STEPS.length - 1;

  /** Opens the step that holds a field. Continuing from it comes straight back to the last. */
  function edit(field) {
    const holder = STEPS.findIndex(({ fields }) => fields.includes(field));
    if (holder < 0) return;
    setIndex(holder);
    setEditing(true);
  }
  function returnToFault(error) {
    edit(error.field);
    throw error;
  }
  const form = useForm({
    initialValues: { ...BLANK, ...earlier },
    rules: rulesFor(questions),
    onSubmit: (values) => send(values).catch(returnToFault),
  });

  async function advance() {
    const errors = await form.setTouched(
      Object.fromEntries(step.fields.map((name) => [name, true])),
    );
    const fault = step.fields.find((name) => errors[name]);
    const isComplete = isEditing && Object.keys(errors).length === 0;
    if (!fault) setIndex(isComplete ? STEPS.length - 1 : index + 1);
    // The question that was missed may have scrolled out of sight.
    if (fault === 'riskAnswers') showFailure({ message: errors.riskAnswers });
  }

  return (
    <FormScreen
      key={index}
      form={form}
      title={title}
      action={isLast ? 'Submit application' : 'Continue'}
      onAction={isLast ? form.submitForm : advance}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
    >
      <Row gap={14}>
        <ProgressRing step={index + 1} steps={STEPS.length} />
        <Column grow>
          <Intro title={step.title}>{step.lead}</Intro>
        </Column>
      </Row>
      <step.Fields form={form} questions={questions} onEdit={edit} />
    </FormScreen>
  );
}
