import { sumNumbers } from '../collections';
import type { Report, ReportItem, ReportSection } from './report';

// Dimensions of the compact density, in points. The page is A4 less its margins, reduced by 7% in
// case the phone's web view prints larger than Chromium.
const PAGE_HEIGHT = 720;
const PAGE_WIDTH = 470;
const LINE_HEIGHT = 11;
const ITEM_PADDING = 2;
const HEADER_AND_FOOTER_HEIGHT = 45;
const SECTION_TITLE_HEIGHT = 33;
/** Above the mean of French text in Helvetica, to allow for bold type and for word wrapping. */
const CHARACTER_WIDTH = 4.7;
const WIDE_CHARACTER_WIDTH = 9;
const WIDE_CHARACTERS = /[A-ZÀ-Þmw@%\u2e80-\uffff]/g;

/** Shares of the page's width. */
const COLUMN_WIDTHS: Record<ReportSection['layout'], { text: number; value: number }> = {
  facts: { text: 0.28, value: 0.7 },
  table: { text: 0.68, value: 0.3 },
  checklist: { text: 0.45, value: 1 },
};

const estimateTextHeight = (text = '', widthShare = 1): number => {
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  const width = wideCount * WIDE_CHARACTER_WIDTH + (text.length - wideCount) * CHARACTER_WIDTH;
  return Math.ceil(width / (PAGE_WIDTH * widthShare)) * LINE_HEIGHT;
};

const estimateItemHeight = ({ text, value }: ReportItem, { layout }: ReportSection): number =>
  Math.max(
    estimateTextHeight(text, COLUMN_WIDTHS[layout].text),
    estimateTextHeight(value, COLUMN_WIDTHS[layout].value)
  ) + ITEM_PADDING;

const estimateSectionHeight = (section: ReportSection): number => {
  const columnCount = section.layout === 'checklist' ? 2 : 1;
  const itemHeights = section.items.map(item => estimateItemHeight(item, section));
  let height = SECTION_TITLE_HEIGHT + estimateTextHeight(section.note);
  for (let index = 0; index < itemHeights.length; index += columnCount) {
    height += Math.max(...itemHeights.slice(index, index + columnCount));
  }
  return height;
};

export interface ShortenableSection extends ReportSection {
  /** Words the number of items left out. A section without it is always printed whole. */
  describeOmission?: (omittedCount: number) => string;
  /** Its share of a full page, relative to the other lists. Defaults to 1. */
  weight?: number;
}

const shortenSection = (section: ShortenableSection, itemCount: number): ReportSection => {
  const omittedCount = section.items.length - itemCount;
  const omission = omittedCount > 0 ? section.describeOmission?.(omittedCount) : undefined;
  return {
    ...section,
    items: section.items.slice(0, itemCount),
    note: [omission, section.note].filter(Boolean).join(' '),
  };
};

/** Drops the last item of the tallest list until `report` fits on one compact page. */
export const fitReport = (
  report: Omit<Report, 'sections'> & { sections: ShortenableSection[] }
): Report => {
  const availableHeight =
    PAGE_HEIGHT -
    HEADER_AND_FOOTER_HEIGHT -
    estimateTextHeight(report.subtitle) -
    estimateTextHeight(report.footer);

  const createDraft = (source: ShortenableSection, itemCount: number) => {
    const section = shortenSection(source, itemCount);
    const height = estimateSectionHeight(section);
    return { source, section, itemCount, height, weightedHeight: height / (source.weight ?? 1) };
  };
  // No page holds more items than this, which bounds the loop for a very long list.
  const maxItemCount = Math.ceil((2 * PAGE_HEIGHT) / LINE_HEIGHT);
  const drafts = report.sections.map(source =>
    createDraft(source, Math.min(source.items.length, maxItemCount))
  );

  while (sumNumbers(drafts.map(({ height }) => height)) > availableHeight) {
    const [tallest] = drafts
      .filter(({ source, itemCount }) => source.describeOmission && itemCount > 0)
      .sort((first, second) => second.weightedHeight - first.weightedHeight);
    if (tallest === undefined) break;
    Object.assign(tallest, createDraft(tallest.source, tallest.itemCount - 1));
  }
  return { ...report, sections: drafts.map(({ section }) => section) };
};
