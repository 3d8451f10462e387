export type EditErrorCode =
  | 'cycle'
  | 'duplicateDependency'
  | 'summaryDependencyType'
  | 'taskLimit'
  | 'dependencyLimit'
  | 'depthLimit'
  | 'dateOutOfRange'
  | 'textTooLong'
  | 'emptyWorkWeek'
  | 'recordMissing'
  | 'readOnlyRole'
  | 'planProjectLimit'
  | 'planRowLimit';

/** An edit that the rules refuse. Nothing was changed. Screens translate `code` for the user. */
export class EditError extends Error {
  readonly code: EditErrorCode;

  constructor(code: EditErrorCode, message: string) {
    super(message);
    this.name = 'EditError';
    this.code = code;
  }
}
