import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PlanReason } from '@Stores/access';
import type { IsoDate } from '@Types/dates';

export type TabParamList = {
  Sites: undefined;
  Today: undefined;
  /** `projectId` is the selected filter. */
  Todos: { projectId?: string } | undefined;
  Settings: undefined;
};

type ProjectParams = { projectId: string };

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewProject: undefined;
  EditProject: ProjectParams;
  DuplicateProject: ProjectParams;
  /** With `projectId`, the file's tasks can be appended to that project. */
  Import: Partial<ProjectParams> | undefined;
  /** `taskId` is scrolled into view and selected. */
  Gantt: ProjectParams & { taskId?: string };
  /** `date` is the report that a wide window shows beside the list. */
  DailyReports: ProjectParams & { date?: IsoDate };
  DailyReportEditor: ProjectParams & { date: IsoDate };
  /** `instructionId` is the instruction that a wide window shows beside the list. */
  Instructions: ProjectParams & { filter?: 'toMe'; instructionId?: string };
  InstructionDetail: ProjectParams & { instructionId: string };
  NewInstruction: ProjectParams;
  ProjectTodos: ProjectParams;
  /** Without `itemId`, a new item. */
  TodoEditor: (Partial<ProjectParams> & { type?: 'todo' | 'memo'; itemId?: string }) | undefined;
  ProjectStatus: ProjectParams;
  Workload: ProjectParams;
  Report: ProjectParams;
  Members: ProjectParams;
  ProjectSettings: ProjectParams;
  ProjectCalendar: ProjectParams;
  Categories: ProjectParams & { type: 'workType' | 'group' };
  About: undefined;
  SignIn: undefined;
  Account: undefined;
  Sync: undefined;
  Plan: { reason: PlanReason } | undefined;
  NotFound: undefined;
};

export type RouteName = keyof StackParamList | keyof TabParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` everywhere, as React Navigation documents.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
