import { AppText } from '@Components/AppText';
import { ListRow } from '@Components/ListRow';
import { ACCENTS, SIZE } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTheme } from '@Hooks/useTheme';
import { getMemberName } from '@Stores/members';
import type { Membership } from '@Types/records';
import { toLocalIsoDate } from '@Utils/dates';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ROLE_ICONS } from '../roleIcons';

interface MemberRowProps {
  member: Membership;
  isCurrentUser: boolean;
  isBusy: boolean;
  onPress?: () => void;
}

/** The accent derives from the user id, so that it is the same in every project. */
function Avatar({ member: { userId, displayName } }: { member: Membership }): ReactElement {
  const { colors, getAccent } = useTheme();
  const [initial] = displayName.toUpperCase();
  const accent = userId && ACCENTS[parseInt(userId.slice(-4), 16) % ACCENTS.length];
  const backgroundColor = accent ? getAccent(accent.light) : colors.background;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      {accent ? (
        <AppText variant="heading" color={colors.background} maxFontSizeMultiplier={1.3}>
          {initial}
        </AppText>
      ) : (
        <Mail size={SIZE.icon} color={colors.secondaryText} />
      )}
    </View>
  );
}

export function MemberRow({
  member,
  isCurrentUser,
  isBusy,
  onPress,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { colors } = useTheme();
  const { role, status, email, invitedAt } = member;
  const name = getMemberName(member);
  const date = formatDate(toLocalIsoDate(new Date(invitedAt)));
  const roleName = t(`members.roles.${role}.name`);
  const detail = status === 'invited' ? t('members.invitedOn', { date }) : email;
  const TrailingIcon = onPress ? EllipsisVertical : ROLE_ICONS[role];
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={isCurrentUser ? t('members.currentUser', { name }) : name}
      subtitle={detail ? `${roleName}\n${detail}` : roleName}
      disabled={isBusy}
      trailing={
        isBusy ? (
          <ActivityIndicator color={colors.primaryText} />
        ) : (
          <TrailingIcon size={SIZE.icon} color={colors.secondaryText} />
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
});
