/** English words settle what layout leaves open. Text in other languages relies on layout alone. */

const MAX_FIELD_NAME_LENGTH = 45;

const FIELD_NOUN =
  /\b(name|surname|e-?mail|(tele)?phone|mobile|address|date|birthday|dob|signature|age|gender|sex|number|comments?|notes?|remarks|zip|post(al )?code|nationality|occupation|allergies|medications?)\b|\b(id|type|status|title|time|size|description|details|information|history|method|level|reason|purpose|contact|profile|orientation|languages?)$|^(company|organi[sz]ation|department|host|message|street|city|state|country|purpose of .+|reason for .+)$/i;
const REQUEST =
  /^(please\b|(describe|explain|list|enter|tell us|rate|upload|provide) |if (yes|no|so|not|other)\b)/i;

/** Options that exclude the other options of their question. */
const EXCLUSIVE_OPTION =
  /^(yes\b.{0,60}|no(,.{0,60})?|maybe|true|false|male|female|man|woman|non-?binary|[fm]|x{0,2}[sl]|\d?xl|((very|somewhat|strongly|extremely|slightly|not( at all| very)?|extra) )?((dis)?agree|(dis|un)?satisfied|(un)?likely|important|good|poor|bad|easy|difficult|small|large|low|high|often)|neither .{1,40}|neutral|excellent|great|fair|average|medium|never|rarely|sometimes|always|daily|weekly|monthly|pass|fail|positive|negative|beginner|intermediate|advanced|expert|single|married|separated|divorced|widowed|mrs?|ms|miss|dr|s[iíì]|oui|non|ja|nein|sim|não|да|нет|是|否|はい|いいえ|نعم|لا|((under|over|less than|more than|up to) |[<>] ?)?[$£€]?\d[\d\s,.$£€%+–-]{0,24}(to [$£€\d,]{1,9} ?)?(years?|months?|days?|(or|and) \w+)?)$/i;
/** Options that end a list. */
const CLOSING_OPTION =
  /^(others?(\W{1,4}(please )?(specify|describe|state|explain)\)?)?|none( of (the above|these))?|all of the above|n\/a|not applicable|not sure|unsure|unknown|no (answer|response|opinion)|refused|(i )?(don['’]t|do not) know|(i['’]d |i )?(prefer|rather) not\b.{0,20})$/i;

export const CHOICE_INSTRUCTION =
  /\b(select|choose|check|tick|mark|pick|circle) (all|any|one|only one|up to|as many)\b|\ball that apply\b/i;
export const MULTIPLE_CHOICE_INSTRUCTION =
  /\b(select|choose|check|tick|mark|pick|circle) (all|any|up to|as many|one or more|multiple)\b|\ball that apply\b|\bmultiple (answers|selections?)\b|\w\(s\)/i;
export const AGREEMENT =
  /^(by (signing|submitting|ticking|checking)\b|(I|we)\b.{0,120}\b(agree|consent|acknowledge|authori[sz]e|accept|confirm|certify|understand|declare|have read)\b.{8})/i;
export const FORM_NOUN =
  /\b(form|survey|questionnaire|checklist|sign[- ]?(in|up)|check-in|registration|feedback|evaluation|application|intake|log|waiver|inspection|sheet|report|request|rsvp|quiz|questions)\b/i;
export const SECTION_NAME =
  /^(about (you|your .{1,30}|the .{1,30})|(?!additional|other|further|more|any|please|if).{1,30} (details|information|info)|demographics):?$/i;
const CONTACT_METHOD =
  /^(by )?(e-?mail|(tele)?phone( call)?|mobile|text( message)?|sms|post|mail)$/i;
const CONTACT_METHOD_QUESTION =
  /\b(contact(ed)? (you|me|method|preference|by|via)|(of|to|be) contact(ed)?|reach|hear|prefer(red)?|channel)\b/i;

function removeAnswerSpace(text: string): string {
  return text.replace(/[\s:_.…*]{1,12}$/, '');
}

export function isExclusiveOption(text: string): boolean {
  return EXCLUSIVE_OPTION.test(removeAnswerSpace(text));
}

export function isClosingOption(text: string): boolean {
  return CLOSING_OPTION.test(removeAnswerSpace(text));
}

export function isCommonOption(text: string): boolean {
  return isExclusiveOption(text) || isClosingOption(text);
}

/** `Email` and `Phone` are field names, except below a question on how to make contact. */
export function isContactMethod(questionText: string, text: string): boolean {
  return CONTACT_METHOD.test(text) && CONTACT_METHOD_QUESTION.test(questionText);
}

/** Returns true for a label that needs no punctuation to be a question: `Date of birth`. */
export function isFieldName(text: string): boolean {
  const isNamedField =
    text.length <= MAX_FIELD_NAME_LENGTH && FIELD_NOUN.test(removeAnswerSpace(text));
  return isNamedField || REQUEST.test(text);
}
