import { DetailsStep } from './DetailsStep';
import { PhotoStep } from './PhotoStep';
import { QuestionsStep } from './QuestionsStep';
import { ReviewStep } from './ReviewStep';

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
