import { useMemberActions } from '@Hooks/useMemberActions';
import { type ProjectAction, useProjectActions } from '@Hooks/useProjectActions';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { useActiveMembers, useProjectAccess, useUser } from '@Stores/hooks/useWorkspaceState';
import type { Project } from '@Types/records';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionGrid, type GridAction } from '../ActionGrid';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { DeleteProjectDialog } from './DeleteProjectDialog';

interface ProjectMenuProps extends PropsWithChildren {
  project: Project;
  onClose: () => void;
}

/** The menu of a site card and the Gantt, open while it is mounted. `children` follow its tiles. */
export function ProjectMenu({ project, onClose, children }: ProjectMenuProps): ReactElement {
  const { t } = useTranslation();
  const { colors, getAccent } = useTheme();
  const { isShort } = useWindowLayout();
  const { role } = useProjectAccess(project);
  const { shortcuts, screens, management } = useProjectActions(project);
  const { leaveProject } = useMemberActions(project);
  const user = useUser();
  const ownMembership = useActiveMembers(project.id).find(({ userId }) => userId === user?.id);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  if (isDeleteDialogOpen) return <DeleteProjectDialog project={project} onClose={onClose} />;

  function toMenuItem(action: ProjectAction, color: string): GridAction {
    return {
      ...action,
      color,
      onPress: () => {
        onClose();
        action.onPress();
      },
    };
  }

  const screenItems = [...shortcuts, ...screens].map((action) =>
    toMenuItem(action, getAccent(project.color)),
  );
  const managementItems = management.map((action) => toMenuItem(action, colors.secondaryText));
  const deleteItem = {
    label: t('sites.delete.action'),
    icon: Trash,
    color: colors.danger,
    onPress: () => setIsDeleteDialogOpen(true),
  };
  if (role === 'owner') {
    managementItems.push(deleteItem);
  } else if (ownMembership) {
    const leaveAction = {
      label: t('members.actions.leave.label'),
      icon: LogOut,
      onPress: () => leaveProject(ownMembership),
    };
    managementItems.push(toMenuItem(leaveAction, colors.danger));
  }

  return (
    <Sheet title={project.name} onClose={onClose}>
      <ActionGrid columnCount={3} actions={screenItems} />
      {children}
      <View style={styles.management}>
        {isShort ? (
          <ActionGrid columnCount={3} actions={managementItems} />
        ) : (
          managementItems.map((item) => (
            <ListRow
              key={item.label}
              title={item.label}
              icon={item.icon}
              tone={item.color === colors.danger ? 'danger' : 'text'}
              trailing={null}
              onPress={item.onPress}
            />
          ))
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ management: { marginTop: 6 } });
