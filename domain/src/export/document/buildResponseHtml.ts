import { escape } from 'es-toolkit';
import type { FormDefinition } from '../../forms';
import { LANGUAGES, translateDefinition, type LanguageCode } from '../../languages';
import { buildDocumentStyles } from './buildDocumentStyles';
import { formatSubmissionTime } from './formatDocumentTime';
import { renderImage, renderLine, renderParagraphs } from './htmlElements';
import { renderQuestions } from './renderQuestions';
import type { ResponseDocument } from './ResponseDocument';

/** The web view runs no script and makes no request, whatever the document contains. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** Returns a self-contained page for printing, in the wording that the respondent saw. */
export function buildResponseHtml(document: ResponseDocument): string {
  const { response, definition } = document;
  const wording = translateDefinition(definition, response.language);
  const languageAttributes = `lang="${response.language}" dir="${LANGUAGES[response.language].direction}"`;
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="format-detection" content="telephone=no">
<title>${escape(wording.title)}</title>
<style>${buildDocumentStyles(response.id)}</style>
</head>
<body>
<header ${languageAttributes}>${renderLetterhead(document)}${renderTitle(wording, definition)}</header>
${renderMetadata(document)}
<main ${languageAttributes}>${renderQuestions(document)}</main>
</body>
</html>`;
}

function renderLetterhead({ settings, imageUris }: ResponseDocument): string {
  const logo = renderImage('logo', imageUris, settings.logoPath);
  const name = renderLine('business-name', settings.businessName);
  return logo + name === '' ? '' : `<div class="letterhead">${logo}${name}</div>`;
}

function renderTitle(wording: FormDefinition, definition: FormDefinition): string {
  const sourceTitle = wording.title === definition.title ? '' : definition.title;
  return `<h1><bdi>${escape(wording.title)}</bdi></h1>
${renderLine('source-text', sourceTitle)}${renderParagraphs('description', wording.description)}`;
}

function renderMetadata({ response, versionName }: ResponseDocument): string {
  const fields = {
    [response.status === 'complete' ? 'Submitted' : 'Last activity']:
      formatSubmissionTime(response),
    Status: response.status === 'complete' ? 'Complete' : 'Partial, not submitted',
    Language: formatLanguageName(response.language),
    'Response ID': response.id,
    'Form version': versionName,
    Device: response.deviceName,
  };
  const items = Object.entries(fields).map(
    ([name, value]) => `<div><dt>${name}</dt><dd>${escape(value)}</dd></div>`,
  );
  return `<dl class="${response.status}">${items.join('')}</dl>`;
}

function formatLanguageName(language: LanguageCode): string {
  const { englishName, nativeName } = LANGUAGES[language];
  return englishName === nativeName ? englishName : `${englishName} · ${nativeName}`;
}
