import { idSchema } from '../../id';

const INK_COLOR = '#12211D';
const MUTED_COLOR = '#55645F';
const RULE_COLOR = '#D3DBD8';
const PANEL_COLOR = '#F5F7F6';
const PARTIAL_COLOR = '#FFF1C7';

// System fonts cover every script. The web view cannot load the app's own fonts.
const SANS_SERIF_FONTS = '-apple-system, Roboto, "Noto Sans", "Segoe UI", sans-serif';
const SERIF_FONTS = 'ui-serif, "Noto Serif", Georgia, serif';

/** Android's web view prints the `@page` footer. WebKit ignores it. */
export function buildDocumentStyles(responseId: string): string {
  const footerStyle = `font: 7.5pt ${SANS_SERIF_FONTS}; color: ${MUTED_COLOR};`;
  return `
@page {
  margin: 48pt;
  @bottom-left { content: "Response ${idSchema.parse(responseId)}"; ${footerStyle} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); ${footerStyle} }
}
* { box-sizing: border-box; margin: 0; }
body { font: 10pt/1.45 ${SANS_SERIF_FONTS}; color: ${INK_COLOR}; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
p { white-space: pre-wrap; orphans: 3; widows: 3; }
h1 { font: 600 22pt/1.25 ${SERIF_FONTS}; }
h2 { padding: 18pt 0 5pt; border-bottom: 1pt solid ${INK_COLOR}; font: 600 13pt/1.3 ${SERIF_FONTS}; }
h2, .question { page-break-inside: avoid; page-break-after: avoid; }

.letterhead { display: flex; align-items: center; gap: 10pt; margin-bottom: 18pt; }
.logo { max-width: 150pt; max-height: 40pt; }
.business-name { font-size: 12pt; font-weight: 600; }
.description { color: ${MUTED_COLOR}; }

dl { display: grid; grid-template-columns: 2fr 1fr 1fr; gap: 8pt 12pt; margin: 14pt 0 6pt; padding: 11pt 14pt; border-radius: 6pt; background: ${PANEL_COLOR}; }
dl.partial { background: ${PARTIAL_COLOR}; }
dt { font-size: 7.5pt; color: ${MUTED_COLOR}; }
dd { font-size: 9pt; font-weight: 500; }

section { padding: 8pt 0; border-bottom: 0.5pt solid ${RULE_COLOR}; }
section:last-child { border-bottom: 0; }
section:not(.row) > .question .label { font-weight: 600; }
.row { display: grid; grid-template-columns: 1fr 1fr; gap: 18pt; page-break-inside: avoid; }
.row .question { page-break-after: auto; }
.row .answer { font-weight: 600; }
.note, .source-text { font-size: 8.5pt; color: ${MUTED_COLOR}; }
.unanswered { color: ${MUTED_COLOR}; }
.paragraphs p { margin-top: 6pt; }
.body { font-size: 9.5pt; line-height: 1.55; }

.agreement { display: flex; align-items: center; justify-content: space-between; gap: 18pt; margin: 12pt 0 4pt; padding: 11pt 14pt; border: 0.75pt solid ${INK_COLOR}; border-radius: 6pt; page-break-inside: avoid; page-break-before: avoid; }
.decision { font-size: 11pt; font-weight: 600; }
.agreed::before { content: "✓"; margin-inline-end: 5pt; }
.signature { display: block; flex: none; width: 180pt; border-bottom: 0.5pt solid ${MUTED_COLOR}; }
.photo { display: block; max-width: 100%; max-height: 240pt; border-radius: 4pt; }
`;
}
