import { Field } from '@Components/Field';
import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { MEMBER_ROLES, type MemberRole } from '@Stores/members';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface RoleFieldProps {
  value: MemberRole;
  onChange: (role: MemberRole) => void;
}

export function RoleField({ value, onChange }: RoleFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Field label={t('members.invite.role')}>
      <View role="radiogroup" aria-label={t('members.invite.role')}>
        <RowGroup>
          {MEMBER_ROLES.map((role) => (
            <ListRow
              key={role}
              role="radio"
              aria-checked={role === value}
              title={t(`members.roles.${role}.name`)}
              subtitle={t(`members.roles.${role}.description`)}
              tone={role === value ? 'primaryText' : 'text'}
              leading={
                role === value ? (
                  <CircleCheck size={SIZE.icon} color={colors.primaryText} />
                ) : (
                  <Circle size={SIZE.icon} color={colors.secondaryText} />
                )
              }
              trailing={null}
              onPress={() => onChange(role)}
            />
          ))}
        </RowGroup>
      </View>
    </Field>
  );
}
