import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { Section } from '@Components/Section';
import { MEMBER_ROLES } from '@Stores/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROLE_ICONS } from '../roleIcons';

export function RoleGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('members.roleGuide')}>
      <RowGroup>
        {(['owner', ...MEMBER_ROLES] as const).map((role) => (
          <ListRow
            key={role}
            icon={ROLE_ICONS[role]}
            title={t(`members.roles.${role}.name`)}
            subtitle={t(`members.roles.${role}.description`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
