const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

interface HtmlPage {
  /** Plain text. */
  title: string;
  style: string;
  /** Markup, whose text the caller has escaped. */
  body: string;
  bodyClass?: string;
}

export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, character => HTML_ENTITIES[character] ?? character);

/** Renders the page that `documents.shareHtmlAsPdf` prints. */
export const renderHtmlPage = ({ title, style, body, bodyClass = '' }: HtmlPage): string =>
  `<!DOCTYPE html>
<html lang="fr">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>${style}</style>
</head>
<body class="${bodyClass}">
${body}
</body>
</html>`;
