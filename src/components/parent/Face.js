import { avatarIconOf } from '../../rules/family/avatars';
import { Avatar } from '../common/Avatar';

export const Face = ({ profile, size }) => (
  <Avatar name={profile.name} color={profile.avatarColor} icon={avatarIconOf(profile)} size={size} />
);
