// The title block and the footer, which every page repeats.
import { computeProjectStatus, countSlipDays } from '@Scheduling/index';
import { formatSigned } from '@Utils/formatSigned';

import { formatPercent } from '../formats';
import type { PrintContext } from './context';
import { type Box, getContentBox } from './paper';
import {
  drawBorder,
  drawBox,
  drawHorizontalLine,
  drawText,
  drawVerticalLine,
  LABEL_STYLE,
  type TextStyle,
} from './svg';
import { sumColumnWidths } from './tableLayout';
import { measureText, truncateText, wrapText } from './textLayout';

const SEAL_ROLES = ['prepared', 'checked', 'approved'] as const;
/** About 17 mm, which takes a personal seal or a date stamp. */
const SEAL_SIZE = 94;
const CELL_LABEL_HEIGHT = 26;
const FACT_HEIGHT = 30;
const FACT_PADDING = 12;
const ACCENT_WIDTH = 8;
const GAP = 20;
const TITLE_HEIGHT = 50;
const SUBTITLE_HEIGHT = 32;
const FOOTER_HEIGHT = 30;
const TITLE_STYLE: TextStyle = { size: 36, isBold: true };
const SUBTITLE_STYLE: TextStyle = { size: 22 };

interface Fact {
  label: string;
  value: string;
}

interface PageFrame {
  bodyBox: Box;
  drawTitleBlock: (title: string) => string;
  drawFooter: (pageNumber: number, pageCount: number) => string;
}

function listFacts({ schedule, options, today, formatDate, t }: PrintContext): Fact[] {
  const { actualPercent, plannedPercent } = computeProjectStatus(schedule, today);
  const { start, end } = options.range;
  const period = t('report.print.periodValue', {
    start: formatDate(start, 'dayMonthYear'),
    end: formatDate(end, 'dayMonthYear'),
  });
  const progress = t('report.print.progressValue', {
    actual: formatPercent(actualPercent),
    planned: formatPercent(plannedPercent),
  });
  return [
    { label: t('report.period'), value: period },
    { label: t('report.print.issued'), value: formatDate(today, 'dayMonthYear') },
    { label: t('report.print.siteProgress'), value: progress },
  ];
}

function listBaselineFacts({ baseline, schedule, formatDate, t }: PrintContext): Fact[] {
  if (!baseline || !schedule.span) return [];
  const value = t('report.print.finishValue', {
    date: formatDate(schedule.span.end, 'dayMonthYear'),
    baseline: formatDate(baseline.end),
    days: formatSigned(countSlipDays(schedule.workingCalendar, baseline.end, schedule.span.end)),
  });
  return [{ label: t('report.print.finish'), value }];
}

function measureFacts(
  facts: readonly Fact[],
  key: keyof Fact,
  style?: TextStyle,
): { width: number } {
  return {
    width: Math.max(...facts.map((fact) => measureText(fact[key], style))) + FACT_PADDING * 2,
  };
}

function drawFacts(facts: readonly Fact[], box: Box, labelWidth: number): string {
  const rowHeight = box.height / facts.length;
  const rows = facts.flatMap(({ label, value }, index) => {
    const y = box.y + index * rowHeight;
    return [
      drawHorizontalLine(box, y),
      drawText(label, box.x + FACT_PADDING, y + rowHeight / 2, LABEL_STYLE),
      drawText(value, box.x + labelWidth + FACT_PADDING, y + rowHeight / 2),
    ];
  });
  return rows.join('') + drawVerticalLine(box, box.x + labelWidth) + drawBorder(box);
}

function drawSealBox(label: string, x: number, y: number): string {
  const box = { x, y, width: SEAL_SIZE, height: CELL_LABEL_HEIGHT + SEAL_SIZE };
  return [
    drawText(label, x + SEAL_SIZE / 2, y + CELL_LABEL_HEIGHT / 2, {
      ...LABEL_STYLE,
      anchor: 'middle',
    }),
    drawHorizontalLine(box, y + CELL_LABEL_HEIGHT),
    drawBorder(box),
  ].join('');
}

/** Lays out the facts and the seal boxes in the top right corner of `content`. */
function layOutCorner(context: PrintContext, content: Box): { box: Box; markup: string } {
  const { options, language, t } = context;
  const facts = [...listFacts(context), ...listBaselineFacts(context)];
  const columns = [measureFacts(facts, 'label', LABEL_STYLE), measureFacts(facts, 'value')];
  const width = sumColumnWidths(columns);
  const right = content.x + content.width;
  if (!options.hasSealBoxes) {
    const box = { x: right - width, y: content.y, width, height: facts.length * FACT_HEIGHT };
    return { box, markup: drawFacts(facts, box, columns[0].width) };
  }
  const sealsX = right - SEAL_ROLES.length * SEAL_SIZE;
  const box = {
    x: sealsX - GAP - width,
    y: content.y,
    width,
    height: CELL_LABEL_HEIGHT + SEAL_SIZE,
  };
  // A Japanese form has the most senior seal on the left.
  const roles = language === 'ja' ? [...SEAL_ROLES].reverse() : SEAL_ROLES;
  const seals = roles.map((role, index) =>
    drawSealBox(t(`report.print.seals.${role}`), sealsX + index * SEAL_SIZE, content.y),
  );
  return { box, markup: drawFacts(facts, box, columns[0].width) + seals.join('') };
}

function listSubtitleLines(
  { data, options: { filter }, t }: PrintContext,
  width: number,
): string[] {
  const nameLines = wrapText(data.project.name.replace(/\s/g, ' '), width, SUBTITLE_STYLE);
  if (!filter) return nameLines;
  const filterText = t(`report.print.filter.${filter.type}`, { name: filter.name });
  return [...nameLines, truncateText(filterText, width, SUBTITLE_STYLE)];
}

export function layOutPageFrame(context: PrintContext, pageBox: Box): PageFrame {
  const { data, t } = context;
  const content = getContentBox(pageBox);
  const corner = layOutCorner(context, content);
  const titleX = content.x + ACCENT_WIDTH + GAP;
  const subtitleLines = listSubtitleLines(context, corner.box.x - GAP - titleX);
  const textHeight = TITLE_HEIGHT + subtitleLines.length * SUBTITLE_HEIGHT;
  const height = Math.max(textHeight, corner.box.height);
  const titleY = content.y + (height - textHeight) / 2;
  const footerY = content.y + content.height - FOOTER_HEIGHT / 4;

  return {
    bodyBox: {
      ...content,
      y: content.y + height + GAP,
      height: content.height - height - GAP - FOOTER_HEIGHT,
    },
    drawTitleBlock: (title) =>
      [
        drawBox({ ...content, width: ACCENT_WIDTH, height }, { fill: data.project.color }),
        drawText(title, titleX, titleY + TITLE_HEIGHT / 2, TITLE_STYLE),
        ...subtitleLines.map((line, index) =>
          drawText(
            line,
            titleX,
            titleY + TITLE_HEIGHT + (index + 0.5) * SUBTITLE_HEIGHT,
            SUBTITLE_STYLE,
          ),
        ),
        corner.markup,
      ].join(''),
    drawFooter: (pageNumber, pageCount) => {
      const text = t('report.print.pageNumber', { pageNumber, pageCount });
      return drawText(text, content.x + content.width, footerY, { ...LABEL_STYLE, anchor: 'end' });
    },
  };
}
