const question = (id, text, options) => ({
  id,
  text,
  options: Object.entries(options).map(([optionId, words]) => ({ id: optionId, text: words })),
});

export const QUESTIONS = [
  question('experience', 'How long have you been investing?', {
    none: 'I am just starting',
    some: 'Up to 3 years',
    long: 'More than 3 years',
  }),
  question('horizon', 'When might you need this money?', {
    soon: 'Within a year',
    later: 'In 1 to 5 years',
    distant: 'In more than 5 years',
  }),
  question('share', 'How much of your savings will you invest?', {
    little: 'Less than a quarter',
    half: 'Up to half',
    most: 'More than half',
  }),
  question('loss', 'What loss in one year could you live with?', {
    small: 'Up to 10%',
    medium: 'Up to 30%',
    large: 'More than 30%',
  }),
];

/** `[question, answer]` in words. The answer is undefined where none of its options was given. */
export const answersInWords = (answers) =>
  QUESTIONS.map(({ id, text, options }) => [
    text,
    options.find((option) => option.id === answers[id])?.text,
  ]);

export function checkAnswers(answers) {
  const [unanswered] = answersInWords(answers).find(([, answer]) => !answer) ?? [];
  if (unanswered) return `Answer this question: ${unanswered}`;
}
