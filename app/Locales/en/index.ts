import account from './account.json';
import common from './common.json';
import dailyReports from './dailyReports.json';
import desktop from './desktop.json';
import fileImport from './fileImport.json';
import gantt from './gantt.json';
import instructions from './instructions.json';
import members from './members.json';
import navigation from './navigation.json';
import plan from './plan.json';
import presets from './presets.json';
import projectSettings from './projectSettings.json';
import report from './report.json';
import settings from './settings.json';
import sites from './sites.json';
import status from './status.json';
import sync from './sync.json';
import taskEditor from './taskEditor.json';
import taskTable from './taskTable.json';
import today from './today.json';
import todos from './todos.json';
import workload from './workload.json';

export const en = {
  account,
  common,
  dailyReports,
  desktop,
  fileImport,
  gantt,
  instructions,
  members,
  navigation,
  plan,
  presets,
  projectSettings,
  report,
  settings,
  sites,
  status,
  sync,
  taskEditor,
  taskTable,
  today,
  todos,
  workload,
};
