import { SplitView } from '@Components/SplitView';
import { type ReactElement, useState } from 'react';

import { useReportDate } from '../hooks/useReportDate';
import { ReportEditor } from './ReportEditor';
import { ReportList } from './ReportList';

export function ReportSplitView(): ReactElement {
  const [date, selectDate] = useReportDate();
  // After a save or a deletion the editor stays open, and starts again from what is stored.
  const [editorKey, setEditorKey] = useState(0);
  return (
    <SplitView
      list={<ReportList selectedDate={date} onOpen={selectDate} />}
      detail={<ReportEditor key={editorKey} onFinish={() => setEditorKey((key) => key + 1)} />}
    />
  );
}
