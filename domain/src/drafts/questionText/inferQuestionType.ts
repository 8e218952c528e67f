import { LIMITS, type QuestionType } from '../../questions';
import { AGREEMENT } from './englishVocabulary';

/** The first pattern that matches the label decides. */
const TYPE_PATTERNS: [QuestionType, RegExp][] = [
  ['nps', /\bhow likely\b.{0,60}\brecommend\b|\bnps\b|\bnet promoter\b|^likelihood to recommend/i],
  [
    'long_text',
    /\b(describe|explain|tell us|elaborate|anything else|any (\w+ )?(comments|suggestions|feedback))\b/i,
  ],
  ['short_text', /^(can|could|may) (i|we|you) (have|give|get|take|provide)\b.{0,20}\bname\b/i],
  // In German, `Was` means `what`.
  ['short_text', /^was .*\b(sie|ihnen|ihre?|du|dir|wir|uns|ist|sind|hat|war)\b/i],
  [
    'yes_no',
    /^(if \w+, )?(do|does|did|is|are|was|were|has|have|had|will|would|can|could|may|should|shall) |^ok(ay)? to |\by(es)? ?(\/|or) ?no?\b/i,
  ],
  [
    'rating',
    /(^|\b(please|you|to) )rate\b|\brating\b|\bsatisfaction\b|^(overall,? )?how (satisfied|happy|likely|easy|useful|helpful|clean|friendly|well|was|were)\b|\bstars?$/i,
  ],
  ['date', /(?<!up[- ]to[- ])\bdate\b|\b(dob|d\.o\.b|birthday|birthdate)\b|^when were you born/i],
  [
    'signature',
    /\bsignature\b(?! (dish|drink|cocktail))|\bsign (here|below)\b|^(please )?sign(ed)?( by\b|$| (the|to)\b)/i,
  ],
  ['short_text', /\b(method|preference)\b/i],
  ['email', /\be-?mail\b/i],
  [
    'phone',
    /\b((tele|cell)?phone|mobile|cell|tel|fax|whatsapp)\b(?! (app|model|type|brand))|\bcontact (number|no)\b/i,
  ],
  ['photo', /\b(photo(graph)?s?|pictures?|selfie)\b(?! (id|consent|release|permission))/i],
  [
    'number',
    /\bhow (many|old)\b|(^|\s)(number|no\.|#) of\b|\b(age|quantity|qty|amount|weight|height|temperature|mileage|count|total|price|cost|percentage|party size)\b(?! (group|range))|\byears of\b|\((kg|g|lbs?|cm|m|km|years|°[cf]|%)\)/i,
  ],
  [
    'long_text',
    /\b(comments?|suggestions?|feedback|notes?|remarks|description|details|concerns|symptoms|allergies|medications|history|improved?|improvements?|observations)\b|^(why|(please )?list)\b|^what did you\b/i,
  ],
];

/** Infers the type of a question without options from English words in its label. */
export function inferQuestionType(label: string): QuestionType {
  if (AGREEMENT.test(label)) {
    // Only a consent can show more text than a label holds.
    return label.length > LIMITS.labelLength ? 'consent' : 'yes_no';
  }
  const visibleLabel = label.slice(0, LIMITS.labelLength);
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(visibleLabel))?.[0] ?? 'short_text';
}
