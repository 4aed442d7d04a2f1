import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { Tap } from '../components/common/Tap';
import { Txt } from '../components/common/Txt';
import { Face } from '../components/parent/Face';
import { urgePin } from '../components/parent/urgePin';
import { useApp, useAppState, useAppValue } from '../context/appContext';
import { makeStyles } from '../context/look';
import { usePaywall } from '../context/usePaywall';

const useStyles = makeStyles((colors) => ({
  faces: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'center',
    gap: 12,
  },
  face: { width: 136, alignItems: 'center', gap: 2, paddingVertical: 8 },
  ring: { marginBottom: 4, padding: 4, borderRadius: 64, borderWidth: 3, borderColor: colors.background },
  active: { borderColor: colors.accent },
}));

function ProfileFace({ profile, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isActive, isLocked } = useAppState(({ profiles, access }) => ({
    isActive: profiles.activeId() === profile.id,
    isLocked: access.isLocked(profile),
  }));
  const note = isLocked ? 'locked' : isActive ? 'active' : profile.isKid ? 'kid' : 'adult';
  return (
    <Tap testID={`switch-${profile.name}`} onPress={onPress} style={styles.face}>
      <View style={[styles.ring, isActive && styles.active]}>
        <Face profile={profile} size={104} />
      </View>
      <Txt kind="heading" isCentered numberOfLines={2}>
        {profile.name}
      </Txt>
      <Txt kind="note" tone="secondary" isCentered>
        {t(`profile.${note}`)}
      </Txt>
    </Tap>
  );
}

export function SwitcherScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const app = useApp();
  const openPaywall = usePaywall();
  const { access, family, overlay, pinOffer, profiles } = app;
  const all = useAppValue(profiles.all);

  async function choose(profile) {
    if (pinOffer.isDueFor(profile) && !access.isLocked(profile)) {
      const wantsPin = await urgePin(app, t);
      if (wantsPin) navigation.navigate('Pin');
      if (wantsPin !== false) return;
    }
    const outcome = await family.switchTo(profile.id);
    if (outcome === 'needsPremium') openPaywall('profiles', () => choose(profile));
    if (outcome === 'unsaved') overlay.toast({ key: 'profile.switchFailed' });
  }

  return (
    <Screen title={t('profile.who')} testID="switcher">
      <View style={styles.faces}>
        {all.map((profile) => (
          <ProfileFace key={profile.id} profile={profile} onPress={() => choose(profile)} />
        ))}
      </View>
      <Button
        kind="secondary"
        icon="people-outline"
        title={t('profile.manage')}
        onPress={() => navigation.navigate('ProfileList')}
      />
    </Screen>
  );
}
