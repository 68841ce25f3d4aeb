import { escapeHtml, renderHtmlPage } from './htmlPage';

export interface ReportItem {
  text: string;
  value?: string;
  isChecked?: boolean;
}

export interface ReportSection {
  title: string;
  /** `facts`: label, then value. `table`: text, then a right-aligned value. `checklist`: two columns. */
  layout: 'facts' | 'table' | 'checklist';
  items: ReportItem[];
  note?: string;
}

/** A printable page of titled lists. Every string is plain text. */
export interface Report {
  title: string;
  subtitle: string;
  sections: ReportSection[];
  footer: string;
  link?: { label: string; url: string };
}

/**
 * The margins are the padding of the body, because expo-print documents `@page` margins for Android
 * only. fitReport.ts repeats the dimensions of the compact density.
 */
const STYLE = `
@page { size: A4; margin: 0; }
body { margin: 0; padding: 12mm 15mm; color: #003366; font: 9pt/11pt Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
body.spacious { font-size: 10.5pt; line-height: 16pt; }
h1 { margin: 0 0 3pt; font-size: 17pt; line-height: 21pt; }
h2 { margin: 11pt 0 3pt; padding-bottom: 2pt; border-bottom: 1pt solid #07A3E4; font-size: 11pt; line-height: 14pt; }
header { padding-bottom: 7pt; border-bottom: 3pt solid #FFBB00; }
p, ul { margin: 0; padding: 0; list-style: none; }
li { display: flex; gap: 6pt; padding: 1pt 0; break-inside: avoid; }
span { flex: 1; min-width: 0; }
b { min-width: 0; }
.facts span { flex: 0 0 28%; color: #46627F; }
.spacious .facts span { flex-basis: 40%; }
.table b { flex: 0 0 30%; text-align: right; }
.table li:nth-child(even) { background: #F4F9FD; -webkit-print-color-adjust: exact; }
.checklist { display: grid; grid-template-columns: 1fr 1fr; column-gap: 14pt; }
.checklist i { flex: none; width: 7pt; height: 7pt; margin-top: 0.2em; border: 0.75pt solid #46627F; font: bold 8pt/7pt Arial, sans-serif; text-align: center; }
.spacious .checklist i { margin-top: 0.35em; }
.note, header p, footer { color: #46627F; }
.note { margin-top: 2pt; font-style: italic; }
footer { margin-top: 11pt; }
a { color: #006699; }
`;

const renderItem = ({ text, value, isChecked }: ReportItem, { layout }: ReportSection): string =>
  layout === 'checklist'
    ? `<li><i>${isChecked ? '×' : ''}</i><span>${escapeHtml(text)}</span></li>`
    : `<li><span>${escapeHtml(text)}</span><b>${escapeHtml(value ?? '')}</b></li>`;

const renderSection = (section: ReportSection): string => `<h2>${escapeHtml(section.title)}</h2>
<ul class="${section.layout}">${section.items.map(item => renderItem(item, section)).join('\n')}</ul>
${section.note ? `<p class="note">${escapeHtml(section.note)}</p>` : ''}`;

const renderLink = ({ label, url }: NonNullable<Report['link']>): string =>
  `<p>${escapeHtml(label)} <a href="${escapeHtml(url)}">${escapeHtml(url)}</a></p>`;

export const renderReportHtml = (report: Report, density: 'compact' | 'spacious'): string =>
  renderHtmlPage({
    title: report.title,
    style: STYLE,
    bodyClass: density,
    body: `<header><h1>${escapeHtml(report.title)}</h1><p>${escapeHtml(report.subtitle)}</p></header>
${report.sections.map(renderSection).join('\n')}
<footer>${report.link ? renderLink(report.link) : ''}<p>${escapeHtml(report.footer)}</p></footer>`,
  });
