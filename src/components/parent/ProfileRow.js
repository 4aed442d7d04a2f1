import { useTranslation } from 'react-i18next';
import { useAppState } from '../../context/appContext';
import { Icon } from '../common/Icon';
import { Row } from '../common/Rows';
import { Face } from './Face';

export function ProfileRow({ profile, ...props }) {
  const { t } = useTranslation();
  const { isActive, isLocked } = useAppState(({ profiles, access }) => ({
    isActive: profiles.activeId() === profile.id,
    isLocked: access.isLocked(profile),
  }));
  const notes = [
    t(profile.isKid ? 'profile.kid' : 'profile.adult'),
    isActive && t('profile.active'),
    isLocked && t('profile.locked'),
  ];
  return (
    <Row
      leading={<Face profile={profile} size={48} />}
      title={profile.name}
      note={notes.filter(Boolean).join(' · ')}
      trailing={
        <Icon name={isLocked ? 'lock-closed-outline' : 'chevron-forward'} size={18} tone="secondary" />
      }
      {...props}
    />
  );
}
