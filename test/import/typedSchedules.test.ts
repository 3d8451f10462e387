// One schedule of two sections across New Year, laid out as supervisors in each country type it.
import { utils } from '@e965/xlsx';
import { parseScheduleFile } from '@Import/index';

import { buildWorkbook, getRows } from './parsing';

const EXPECTED_ROWS = [
  '1 2026-12-14 2027-01-08',
  '1.1 2026-12-14 2026-12-18',
  '1.2 2026-12-21 2027-01-08',
  '2 2027-01-11 2027-01-29',
  '2.1 2027-01-11 2027-01-20',
  '2.2 2027-01-21 2027-01-29',
];

const SCHEDULES = [
  {
    description: 'Japanese, with era years, full-width digits and subtotals',
    merges: ['A1:E1', 'A2:A3', 'B2:B3', 'C2:D2', 'E2:E3', 'A4:E4', 'A8:E8'],
    text: `川辺診療所 新築工事 工程表
Ｎｏ．|作 業 名|予定||担当
||開始|終了|
【基礎工事】
１|根切り|Ｒ８．１２．１４|Ｒ８．１２．１８|山田組
２|配筋|令和８年１２月２１日（月）|令和９年１月８日（金）|〃
|基礎工事　小計|R8.12.14|R9.1.8
【躯体工事】
３|建方|R9/1/11|R9/1/20|伊藤工務店
４|屋根|R9/1/21|R9/1/29|同上
|合　計
|※雨天の場合は順延`,
  },
  {
    description: 'Japanese, with work types as heading rows and periods without a year',
    text: `令和８年度　工程表
工種|細別|期間|備考
基礎工事||12/14～1/8
|根切り|１２月１４日～１８日
|配筋|12/21(月)～1/8(金)
躯体工事||1/11～1/29
|建方|1/11〜1/20
|屋根|1/21~1/29`,
  },
  {
    description: 'Chinese, with section numbers',
    merges: ['A1:E1'],
    text: `河畔诊所施工进度计划表
序号|分部分项工程名称|开始时间|完成时间|工期（天）
一|基础工程
1|土方开挖|2026.12.14|2026.12.18|5
2|钢筋绑扎|2026.12.21|2027.1.8|19
|小计|||24
二|主体工程
1|钢结构吊装|2027.1.11|2027.1.20|10
2|屋面|2027.1.21|2027.1.29|9
编制：王工`,
  },
  {
    description: 'Chinese, with the numbers in the names and no years',
    text: `工作内容|起止时间|责任人
一、基础工程
1、土方开挖|12.14-12.18|王工
2、钢筋绑扎|12.21-1.8|李工
二、主体工程
1、钢结构吊装|1月11日至1月20日|王工
2、屋面|1月21日-1月29日|李工`,
  },
  {
    description: 'Korean, with spaced headers and lettered sections',
    merges: ['A3:A4', 'B3:B4', 'C3:D3'],
    text: `예 정 공 정 표
공사명 : 강변의원 신축공사|||2026. 12.
연번|공 종 명|공 사 기 간||비 고
||착 수|완 료|
가.|기초공사|12. 14.|1. 8.
1)|터파기|12. 14.(월)|12. 18.(금)
2)|철근 배근|12월 21일|1월 8일
|[소 계]
나.|골조공사
1)|철골 세우기|01/11|01/20
2)|지붕|01/21|01/29
|합 계`,
  },
  {
    description: 'Spanish, with chapters and their totals',
    text: `CRONOGRAMA DE OBRA
Obra:|Clínica Ribera|Fecha:|01/12/2026

Nº|Partida|Fecha inicio|Fecha fin|Días
I|CIMENTACIÓN
1|Excavación|14-dic|18-dic|5
2|Ferralla|21-dic|08-ene|15
|Total cimentación|||20
II|ESTRUCTURA
3|Montaje|lun 11/01|mié 20/01|8
4|Cubierta|21 de enero|29 de enero|7
|Subtotal estructura|11-ene|29-ene|15`,
  },
  {
    description: 'English, with headings and a repeated header',
    text: `Riverside Clinic - look-ahead
Activity|Planned||Crew
|Start|Finish|
SUBSTRUCTURE
Excavation|14-Dec|18-Dec|Groundworks
Rebar|21-Dec|8-Jan|Fixers

Activity|Planned||Crew
|Start|Finish|
FRAME
Steel|Mon 11 Jan|Wed 20 Jan|Erectors
Roof|Jan 21|Jan 29|Roofers
Note: subject to weather`,
  },
  {
    description: 'English, with subtasks in the next column',
    merges: ['A1:B1'],
    text: `Task||Start|End
Substructure||12/14/26|1/8/27
|Excavation|12/14/26|12/18/26
|Rebar|12/21/26|1/8/27
Frame||1/11/27|1/29/27
|Steel|1/11/27|1/20/27
|Roof|1/21/27|1/29/27`,
  },
  {
    description: 'English, from Primavera P6',
    text: `Activity ID|Activity Name|Start|Finish
Substructure||14-Dec-26 A|08-Jan-27
  A1000|Excavation|14-Dec-26 A|18-Dec-26 A
  A1010|Rebar|21-Dec-26|08-Jan-27
Frame||11-Jan-27|29-Jan-27
  A1020|Steel|11-Jan-27|20-Jan-27
  A1030|Roof|21-Jan-27|29-Jan-27*`,
  },
];

function importRows(bytes) {
  const schedule = parseScheduleFile({ fileName: 'plan', bytes, startDate: '2027-01-20' });
  return getRows(schedule).map(({ wbs, start, end }) => `${wbs} ${start} ${end}`);
}

describe.each(SCHEDULES)('$description', ({ text, merges = [] }) => {
  test('imports as a workbook', () => {
    const sheet = utils.aoa_to_sheet(text.split('\n').map((line) => line.split('|')));
    sheet['!merges'] = merges.map(utils.decode_range);
    expect(importRows(buildWorkbook({ Plan: sheet }))).toEqual(EXPECTED_ROWS);
  });

  test('imports as CSV', () => {
    expect(importRows(Buffer.from(text.replaceAll('|', ',')))).toEqual(EXPECTED_ROWS);
  });
});
