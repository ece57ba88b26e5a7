/**
 * Logs an error's kind and where it was thrown. Its message is left out, because libraries quote
 * their input there, and the input is what somebody said.
 */
export function logFailure(during: string, error: unknown): void {
  if (!(error instanceof Error)) return console.error(`${during} failed.`);
  const { name, message, stack = '' } = error;
  const code = 'code' in error && /^\w{1,40}$/.test(String(error.code)) ? ` ${error.code}` : '';
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  console.error([`${during} failed with ${name}${code}.`, ...frames].join('\n'));
}
