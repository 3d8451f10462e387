import { AppText } from '@Components/AppText';
import { useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import type { DailyReport } from '@Types/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Names a report's first author, unless that is the user. */
export function ReportAuthor({ report }: { report: DailyReport }): ReactElement | null {
  const { authorId } = report;
  const { t } = useTranslation();
  const name = useWorkspaceState(({ user, memberships }) =>
    authorId === null || authorId === user?.id
      ? undefined
      : [...memberships.values()].find(({ userId }) => userId === authorId)?.displayName,
  );
  if (!name) return null;
  return (
    <AppText variant="caption" tone="secondaryText" numberOfLines={2}>
      {t('dailyReports.author', { name })}
    </AppText>
  );
}
