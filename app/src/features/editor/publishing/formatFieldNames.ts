/** Properties that are absent here, such as `title` and `options`, are their own name. */
const FIELD_NAMES: Record<string, string> = {
  label: 'wording',
  help: 'help text',
  sectionTitle: 'section',
  condition: '“Show only if”',
  allowOther: '“Other”',
  ratingMax: 'scale',
  minLabel: 'low label',
  maxLabel: 'high label',
  minLength: 'minimum length',
  maxLength: 'maximum length',
  pattern: 'answer format',
  min: 'minimum',
  max: 'maximum',
  minDate: 'earliest date',
  maxDate: 'latest date',
  body: 'text',
  requiresSignature: 'signature',
};

/** Lists properties of a form or a question in the words of the editor. */
export function formatFieldNames(fields: string[]): string {
  return fields.map((field) => FIELD_NAMES[field] ?? field).join(', ');
}
