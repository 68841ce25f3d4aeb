import { escapeHtml, renderHtmlPage } from '../documents/htmlPage';
import { formatDate } from '../text/formatDate';
import { formatSenderLines, type Letter } from './letter';

/** Above this body length, the compact layout keeps the letter on one page. */
const COMPACT_BODY_LENGTH = 1_600;

/**
 * The recipient's block starts 110 mm from the left edge, behind the window of a DL envelope.
 * The margins are mostly padding, because expo-print documents `@page` margins for Android only.
 */
const STYLE = `
@page { size: A4; margin: 8mm 0; }
body { margin: 0; padding: 10mm 20mm; color: #000; font: 11pt/1.35 Helvetica, Arial, sans-serif; }
body.compact { font-size: 9.5pt; line-height: 1.25; }
p { margin: 0 0 0.8em; white-space: pre-wrap; overflow-wrap: anywhere; }
.sender { min-height: 30mm; max-width: 85mm; margin: 0; }
.right { margin-left: 53%; }
.recipient { min-height: 22mm; }
.subject { margin: 1.6em 0; }
.signature { margin-top: 1.4em; padding-bottom: 12mm; break-inside: avoid; }
`;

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

  return renderHtmlPage({
    title: letter.subject,
    style: STYLE,
    bodyClass: body.length > COMPACT_BODY_LENGTH ? 'compact' : '',
    body: `
<p class="sender">${renderLines(formatSenderLines(sender))}</p>
<p class="right recipient">${renderLines([recipient.name, recipient.address])}</p>
<p class="right">${escapeHtml(sender.city)}, le ${formatDate(letter.date)}</p>
<p class="subject"><strong>Objet\u00a0: ${escapeHtml(letter.subject)}</strong>
${renderLines(headingLines)}</p>
${renderParagraphs(body)}
<p class="right signature">${escapeHtml(sender.name)}</p>`,
  });
};
