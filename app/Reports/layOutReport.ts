import { formatFileName } from './formats';
import { createPrintContext, type PrintContext } from './print/context';
import { layOutDailyReportPages } from './print/dailyReportPages';
import { buildHtml } from './print/html';
import { layOutInstructionPages } from './print/instructionPages';
import { layOutPageFrame } from './print/pageFrame';
import { assertPageCount } from './print/pageLimit';
import { type Box, getPageBox, PAPERS } from './print/paper';
import { isLookAhead } from './ranges';
import { layOutSchedulePages } from './schedule/schedulePages';
import type { PrintDocument, ReportInput, ReportSection } from './types';

const SECTION_LAYOUTS = {
  schedule: layOutSchedulePages,
  dailyReports: layOutDailyReportPages,
  instructions: layOutInstructionPages,
};

export interface ReportLayout {
  /** The section of each page. A section without records in the range has no page. */
  pageSections: readonly ReportSection[];
  /** Draws the first `pageLimit` pages; all of them by default. */
  renderDocument: (pageLimit?: number) => PrintDocument;
}

function layOutPages(context: PrintContext, pageBox: Box): ReportLayout {
  const { data, options, language, t } = context;
  const { paperSize, range, sections } = options;
  const { bodyBox, drawTitleBlock, drawFooter } = layOutPageFrame(context, pageBox);
  const pages = sections.flatMap((section) =>
    SECTION_LAYOUTS[section](context, bodyBox).map((drawBody) => ({ section, drawBody })),
  );
  assertPageCount(pages.length);

  function renderDocument(pageLimit = pages.length): PrintDocument {
    const name = formatFileName(data.project.name, t('report.title'), range);
    const pageMarkups = pages.slice(0, pageLimit).map(({ section, drawBody }, index) => {
      const title = t(`report.print.titles.${section}`);
      return drawTitleBlock(title) + drawBody() + drawFooter(index + 1, pages.length);
    });
    const { width, height } = PAPERS[paperSize];
    const html = buildHtml({ title: name, language, paperSize, pageBox, pageMarkups });
    return { name, html, width, height };
  }

  return { pageSections: pages.map(({ section }) => section), renderDocument };
}

/** Paginates a report without drawing it. Throws `PageLimitError`. */
export function layOutReport(input: ReportInput): ReportLayout {
  const { paperSize, range, sections } = input.options;
  const context = createPrintContext(input);
  const layout = layOutPages(context, getPageBox(paperSize));
  const pageCount = layout.pageSections.length;
  if (paperSize === 'A4' || !isLookAhead(range) || pageCount > sections.length) return layout;

  // A short look-ahead is read on a wall: it gets the A4 layout scaled up, unless that adds a page.
  const enlargedLayout = layOutPages(context, getPageBox('A4'));
  return enlargedLayout.pageSections.length === pageCount ? enlargedLayout : layout;
}
