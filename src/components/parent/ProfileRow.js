import { useTranslation } from 'react-i18next';
import { useAppState } from '../../context/appContext';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Row } from '../common/Rows';

export function ProfileRow({ profile, ...props }) {
  const { t } = useTranslation();
  const { isActive, isLocked } = useAppState(({ profiles }) => ({
    isActive: profiles.activeId() === profile.id,
    isLocked: profiles.isLocked(profile),
  }));
  const notes = [
    t(profile.isKid ? 'profile.kid' : 'profile.adult'),
    isActive && t('profile.active'),
    isLocked && t('profile.locked'),
  ];
  return (
    <Row
      leading={<Avatar name={profile.name} color={profile.avatarColor} size={48} />}
      title={profile.name}
      note={notes.filter(Boolean).join(' · ')}
      trailing={
        <Icon name={isLocked ? 'lock-closed-outline' : 'chevron-forward'} size={18} tone="secondary" />
      }
      {...props}
    />
  );
}
