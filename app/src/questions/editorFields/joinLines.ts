/** An input must be multiline to wrap its text, and then pasted text keeps its line breaks. */
export function joinLines(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}
