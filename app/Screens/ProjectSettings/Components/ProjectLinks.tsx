import { CATEGORY_ICONS } from '@Components/categoryIcons';
import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { useNavigation } from '@react-navigation/native';
import { type CategoryType, listCategories } from '@Stores/categories';
import type { ProjectData } from '@Types/projectData';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const CATEGORY_TYPES: readonly CategoryType[] = ['workType', 'group'];
const MAX_PREVIEW_NAME_COUNT = 3;

interface ProjectLinksProps {
  data: ProjectData;
  canEdit: boolean;
}

/** The settings that have a screen of their own. */
export function ProjectLinks({ data, canEdit }: ProjectLinksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: projectId, name, workWeek } = data.project;

  function describeCategories(type: CategoryType): string {
    const names = listCategories(data, type).map((category) => category.name);
    const omittedCount = names.length - MAX_PREVIEW_NAME_COUNT;
    const preview = names.slice(0, MAX_PREVIEW_NAME_COUNT).join(' · ') || t('common.none');
    return omittedCount > 0 ? `${preview} · +${omittedCount}` : preview;
  }

  return (
    <RowGroup>
      {canEdit && (
        <ListRow
          icon={Pencil}
          title={t('sites.edit.title')}
          subtitle={name}
          maxSubtitleLineCount={2}
          onPress={() => navigation.navigate('EditProject', { projectId })}
        />
      )}
      <ListRow
        icon={CalendarDays}
        title={t('projectSettings.calendar.title')}
        subtitle={[
          t('projectSettings.calendar.daysPerWeek', { count: workWeek.length }),
          t('projectSettings.calendar.holidayCount', { count: data.calendar.holidays.length }),
        ].join(' · ')}
        onPress={() => navigation.navigate('ProjectCalendar', { projectId })}
      />
      {CATEGORY_TYPES.map((type) => (
        <ListRow
          key={type}
          icon={CATEGORY_ICONS[type]}
          title={t(`projectSettings.${type}.title`)}
          subtitle={describeCategories(type)}
          maxSubtitleLineCount={2}
          onPress={() => navigation.navigate('Categories', { projectId, type })}
        />
      ))}
    </RowGroup>
  );
}
