export const LONGEST_QUESTION = 1000;

/** Why a question cannot be put to the assistant, or undefined. */
export function checkQuestion(question) {
  const { length } = question.trim();
  if (length === 0) return 'Type a question';
  if (length > LONGEST_QUESTION) return 'That question is too long. Ask one thing at a time';
}
