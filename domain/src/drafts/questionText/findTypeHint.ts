import type { QuestionType } from '../../questions';

const MAX_HINT_LENGTH = 60;
const TYPE_SETTING = /^(?:(?:question|field|answer) )?type:\s([^(]+?)(?: \(.*\))?$/i;

const HINT_PATTERNS: [QuestionType, RegExp][] = [
  [
    'long_text',
    /^(long[- ]answer( text)?|paragraph|(long|free|open|multi line) text|open[- ]ended)$/i,
  ],
  [
    'short_text',
    /^(((enter|type) )?your answer( here)?|short[- ]answer( text)?|(short|single line) text|answer)$/i,
  ],
  ['date', /^([dm]{2}[/.-][dm]{2}[/.-]y{2,4}|yyyy-mm-dd)$/i],
  [
    'multi_choice',
    /^((please )?(select|choose|check|tick|mark|circle|pick) (all( that apply)?|any|one or more|up to \w+)|checkboxes|multiple choice)$/i,
  ],
  [
    'single_choice',
    /^((please )?((select|choose|check|tick|mark|circle|pick) (only )?(one|an)( (oval|option|answer|box|item))?( only)?|select|choose)|single choice|dropdown|options|choices)$/i,
  ],
];

/** Returns the type that a placeholder or an instruction implies, if `text` is nothing else. */
export function findTypeHint(text: string): QuestionType | undefined {
  if (text.length > MAX_HINT_LENGTH) {
    return undefined;
  }
  const [, typeName] = TYPE_SETTING.exec(text) ?? [];
  if (typeName !== undefined) {
    // Form builders call a question with one answer `Multiple choice`.
    return /^multiple choice$/i.test(typeName)
      ? 'single_choice'
      : findNotedType(typeName.toLowerCase());
  }
  const hint = text.replace(/^[AR]:/, 'Answer:').replace(/^[-([\s]+|[-)\].…:_\s]+$/g, '');
  return HINT_PATTERNS.find(([, pattern]) => pattern.test(hint))?.[0];
}

/** These are type names in brackets, as in `Contact [email]`, but labels on a line of their own. */
const NOTED_TYPES = new Map<string, QuestionType>([
  ['text', 'short_text'],
  ['email', 'email'],
  ['phone', 'phone'],
  ['number', 'number'],
  ['date', 'date'],
  ['rating', 'rating'],
  ['linear scale', 'rating'],
  ['signature', 'signature'],
  ['photo', 'photo'],
  ['单选题', 'single_choice'],
  ['多选题', 'multi_choice'],
  ['填空题', 'short_text'],
]);

/** `note` is the text between a pair of brackets in a label. */
export function findNotedType(note: string): QuestionType | undefined {
  return NOTED_TYPES.get(note) ?? findTypeHint(note);
}
