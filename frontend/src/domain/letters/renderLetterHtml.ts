import { formatDate } from '../text/formatDate';
import { formatSenderLines, type Letter } from './letter';

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};
/** Above this body length, the compact layout keeps the letter on one page. */
const COMPACT_BODY_LENGTH = 1_700;

/**
 * The recipient's block starts 110 mm from the left edge, behind the window of a DL envelope.
 * The margins are mostly padding, because expo-print documents `@page` margins for Android only.
 */
const STYLE = `
@page { size: A4; margin: 8mm 0; }
body { margin: 0; padding: 10mm 20mm; color: #000; font: 10.5pt/1.35 Helvetica, Arial, sans-serif; }
body.compact { font-size: 9pt; line-height: 1.25; }
p { margin: 0 0 0.8em; white-space: pre-wrap; overflow-wrap: anywhere; }
.sender { min-height: 30mm; max-width: 85mm; margin: 0; }
.right { margin-left: 90mm; }
.recipient { min-height: 22mm; }
.subject { margin: 1.6em 0; }
.signature { margin-top: 1.4em; padding-bottom: 12mm; break-inside: avoid; }
`;

export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, character => HTML_ENTITIES[character] ?? character);

const renderLines = (lines: string[]): string =>
  escapeHtml(
    lines
      .map(line => line.trim())
      .filter(Boolean)
      .join('\n')
  );

const renderParagraphs = (body: string): string =>
  body
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => `<p>${escapeHtml(paragraph)}</p>`)
    .join('\n');

/** Renders `letter` as an A4 page in French postal layout, for sending by registered post. */
export const renderLetterHtml = (letter: Letter): string => {
  const { sender, recipient, body } = letter;
  const reference = letter.reference.trim();
  const headingLines = [
    reference && `Référence\u00a0: ${reference}`,
    'Lettre recommandée avec avis de réception',
  ];

  return `<!DOCTYPE html>
<html lang="fr">
<head>
<meta charset="utf-8">
<title>${escapeHtml(letter.subject)}</title>
<style>${STYLE}</style>
</head>
<body class="${body.length > COMPACT_BODY_LENGTH ? 'compact' : ''}">
<p class="sender">${renderLines(formatSenderLines(sender))}</p>
<p class="right recipient">${renderLines([recipient.name, recipient.address])}</p>
<p class="right">${escapeHtml(sender.city)}, le ${formatDate(letter.date)}</p>
<p class="subject"><strong>Objet\u00a0: ${escapeHtml(letter.subject)}</strong>
${renderLines(headingLines)}</p>
${renderParagraphs(body)}
<p class="right signature">${escapeHtml(sender.name)}</p>
</body>
</html>`;
};
