import { ColorDot } from '@Components/ColorDot';
import { OptionSheet } from '@Components/OptionSheet';
import { SelectField } from '@Components/SelectField';
import { useEditableProjects } from '@Stores/hooks/useEditableProjects';
import type { Project } from '@Types/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

interface ProjectFieldProps {
  /** Undefined for a global item. */
  project: Project | undefined;
  onChange: (projectId: string | null) => void;
}

/** Renders nothing when a global item is the only choice. */
export function ProjectField({ project, onChange }: ProjectFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const projects = useEditableProjects('todos');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!project && projects.length === 0) return null;
  return (
    <>
      <SelectField
        label={t('todos.site')}
        valueLabel={project?.name ?? t('todos.personal')}
        leading={project && <ColorDot color={project.color} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('todos.site')}
          options={[
            { value: null, label: t('todos.personal'), description: t('todos.personalHint') },
            ...projects.map(({ id, name, color }) => ({ value: id, label: name, color })),
          ]}
          selectedValue={project?.id ?? null}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
