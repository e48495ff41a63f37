/** A broken rule. `suggestions` are the nearest valid values of the field, for one tap to apply. */
export function problem(code, field, message, suggestions = []) {
  return { code, field, message, suggestions: suggestions.map(String) };
}

/** "a, b or c". */
export const either = (words) =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} or ${words.at(-1)}` : words[0];
