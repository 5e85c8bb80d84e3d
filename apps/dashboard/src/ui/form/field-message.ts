const PLAIN_WORDS: [RegExp, string][] = [
  [/^(is required|is not allowed to be empty|must be a string)$/, 'Fill this in'],
  [/^must be a (safe )?number$/, 'Enter a number'],
  [/^must be an integer$/, 'Enter a whole number'],
  [/^must be a valid email$/, 'Enter an e-mail address'],
  [/^must be greater than or equal to (.*)/, 'Enter $1 or more'],
  [/^must be less than or equal to (.*)/, 'Enter $1 or less'],
  [/^length must be at least (\d+) characters long$/, 'Use at least $1 characters'],
  [/^length must be less than or equal to (\d+) characters long$/, 'Use at most $1 characters'],
  [/^must contain at least 1 items$/, 'Choose at least one'],
];

/** joi's message starts with the field's path, which its label on the form says better. */
export function fieldMessage(path: string, message: string) {
  const label = `${path.replace(/\.(\d+)/g, '[$1]')} `;
  if (!message.startsWith(label)) return message;
  const rest = message.slice(label.length);
  const plain = PLAIN_WORDS.find(([pattern]) => pattern.test(rest));
  return plain ? rest.replace(...plain) : `This ${rest}`;
}
