import { fitReport } from '../../../src/domain/documents/fitReport';
import { renderReportHtml } from '../../../src/domain/documents/report';

const buildSection = (itemCount, text = 'Aide') => ({
  title: 'Liste',
  layout: 'table',
  items: Array.from({ length: itemCount }, () => ({ text })),
  describeOmission: count => `${count} de plus`,
});

const fitSections = sections =>
  fitReport({ title: 'Résumé', subtitle: 'Date', footer: 'Pécule', sections }).sections;

it('escapes every text of a report', () => {
  const text = '"><script>&';
  const sections = ['facts', 'checklist'].map(layout => ({
    title: text,
    layout,
    note: text,
    items: [{ text, value: text }],
  }));
  const link = { label: text, url: text };

  const html = renderReportHtml(
    { title: text, subtitle: text, footer: text, sections, link },
    'compact'
  );

  expect(html).not.toContain('<script>');
  expect(html).toContain('&quot;&gt;&lt;script&gt;&amp;');
});

it('keeps a short report whole', () => {
  const [section] = fitSections([buildSection(10)]);

  expect(section.items).toHaveLength(10);
  expect(section.note).toBe('');
});

it('says how many items it left out', () => {
  const [section] = fitSections([buildSection(500)]);

  expect(section.note).toBe(`${500 - section.items.length} de plus`);
});

it('shortens the longest list first', () => {
  const [, shortSection] = fitSections([buildSection(100), buildSection(5)]);

  expect(shortSection.items).toHaveLength(5);
});

it('keeps fewer items when their text wraps', () => {
  const [section] = fitSections([buildSection(100, 'Aide au logement '.repeat(10))]);

  expect(section.items.length).toBeLessThan(20);
});
