import { Sheet } from '@Components/Sheet';
import type { Project } from '@Types/records';
import type { PropsWithChildren, ReactElement } from 'react';

interface ProjectMenuProps extends PropsWithChildren {
  project: Project;
  onClose: () => void;
}

/** The menu of a site card and of the Gantt, open while it is mounted. `children` come first. */
export function ProjectMenu({ project, onClose, children }: ProjectMenuProps): ReactElement {
  return (
    <Sheet title={project.name} onClose={onClose}>
      {children}
    </Sheet>
  );
}
