import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { ScreenProps } from '@Routes/types';
import type { ReactElement } from 'react';

import { ReportEditor } from './Components/ReportEditor';
import { ReportSplitView } from './Components/ReportSplitView';

export function DailyReportEditorScreen({
  navigation,
}: ScreenProps<'DailyReportEditor'>): ReactElement {
  const { isWide } = useWindowLayout();

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return isWide ? <ReportSplitView /> : <ReportEditor onFinish={closeScreen} />;
}
