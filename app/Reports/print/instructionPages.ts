import type { IsoDateTime } from '@Types/dates';
import type { Instruction } from '@Types/records';
import { toLocalIsoDate } from '@Utils/dates';
import { getInstructionStatus } from '@Utils/instructionStatus';

import { matchesInstruction } from '../filters';
import type { DrawPageBody, PrintContext } from './context';
import { layOutLogPages } from './logPages';
import { type Box, PRINT_COLORS } from './paper';
import { LABEL_STYLE, type TextStyle } from './svg';
import { buildLines, type Column, type Line } from './tableLayout';

const TIME_WIDTH = 204;
const NAME_WIDTH = 180;
const STATUS_STYLES = {
  issued: { isBold: true, color: PRINT_COLORS.warning },
  received: {},
  withdrawn: { isBold: true },
};

function buildColumns(
  { t, formatDate, formatTime }: PrintContext,
  tableWidth: number,
): Column<Instruction>[] {
  function buildTimeLines(instant: IsoDateTime | null, width: number, style?: TextStyle): Line[] {
    if (instant === null) return [];
    const date = formatDate(toLocalIsoDate(new Date(instant)), 'dayMonthYear');
    return buildLines(`${date} ${formatTime(instant)}`, width, style);
  }

  return [
    {
      header: t('report.columns.issuedAt'),
      width: TIME_WIDTH,
      getLines: ({ issuedAt }, width) => buildTimeLines(issuedAt, width),
    },
    {
      header: t('report.columns.from'),
      width: NAME_WIDTH,
      getLines: ({ fromName }, width) => buildLines(fromName, width),
    },
    {
      header: t('report.columns.to'),
      width: NAME_WIDTH,
      getLines: ({ toName }, width) => buildLines(toName, width),
    },
    {
      header: t('report.columns.instruction'),
      width: tableWidth - TIME_WIDTH * 3 - NAME_WIDTH * 2,
      getLines: ({ subject, body }, width) => [
        ...buildLines(subject, width, { isBold: true }),
        ...(body === '' ? [] : buildLines(body, width)),
      ],
    },
    {
      header: t('report.columns.receivedAt'),
      width: TIME_WIDTH,
      getLines: ({ receivedAt, receiptRecordedBy: name }, width) => [
        ...buildTimeLines(receivedAt, width),
        ...(name ? buildLines(t('instructions.log.recordedBy', { name }), width, LABEL_STYLE) : []),
      ],
    },
    {
      header: t('report.columns.status'),
      width: TIME_WIDTH,
      getLines: (instruction, width) => {
        const status = getInstructionStatus(instruction);
        return [
          ...buildLines(t(`instructions.status.${status}`), width, STATUS_STYLES[status]),
          ...buildTimeLines(instruction.withdrawnAt, width, LABEL_STYLE),
        ];
      },
    },
  ];
}

export function layOutInstructionPages(context: PrintContext, box: Box): DrawPageBody[] {
  const { filter } = context.options;
  const instructions = context.records.instructions.filter(
    (instruction) => !filter || matchesInstruction(filter, instruction),
  );
  return layOutLogPages(buildColumns(context, box.width), instructions, box);
}
