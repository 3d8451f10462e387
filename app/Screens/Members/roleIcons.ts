import type { Role } from '@Types/records';
import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';

export const ROLE_ICONS: Record<Role, LucideIcon> = { owner: Crown, editor: Pencil, viewer: Eye };
