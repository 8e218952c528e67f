import { escape } from 'es-toolkit';

// Each function escapes its text, and returns an empty string if there is nothing to show.

/** Aligns with the page. `bdi` keeps a phone number or a Latin name in order on an Arabic page. */
export function renderLine(className: string, text = ''): string {
  return text.trim() === '' ? '' : `<p class="${className}"><bdi>${escape(text)}</bdi></p>`;
}

/** Each paragraph takes its direction and alignment from its own script. */
export function renderParagraphs(className: string, text: string): string {
  if (text.trim() === '') {
    return '';
  }
  const paragraphs = text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => `<p dir="auto">${escape(paragraph)}</p>`);
  return `<div class="paragraphs ${className}">${paragraphs.join('')}</div>`;
}

export function renderImage(
  kind: 'logo' | 'signature' | 'photo',
  imageUris: Map<string, string>,
  attachmentPath: string | null,
): string {
  if (attachmentPath === null) {
    return '';
  }
  const uri = imageUris.get(attachmentPath);
  if (uri === undefined) {
    throw new Error(`imageUris has no entry: attachmentPath=${attachmentPath}`);
  }
  return `<img class="${kind}" alt="${kind}" src="${escape(uri)}">`;
}

/** Adds the base language's wording below a translation, for staff who cannot read the latter. */
export function renderWithSource(className: string, text: string, sourceText: string): string {
  return (
    renderLine(className, text) + (text === sourceText ? '' : renderLine('source-text', sourceText))
  );
}
