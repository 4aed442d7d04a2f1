import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../context/appContext';
import { Button } from '../common/Button';
import { Choices } from '../common/Choices';
import { Txt } from '../common/Txt';
import { Face } from '../parent/Face';
import { PinSetup } from '../parent/PinSetup';
import { minutesOptions } from '../settings/timeLabels';
import { SetupStep } from './SetupStep';

const styles = StyleSheet.create({
  handOver: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
});

export function TimeStep({ profile, onBack, onNext }) {
  const { t } = useTranslation();
  const { family } = useApp();
  function choose(minutes) {
    family.setPreference(profile.id, 'dailyMinutes', minutes);
    onNext();
  }
  return (
    <SetupStep step="time" question={t('setup.time', { name: profile.name })} onBack={onBack}>
      <Choices label={t('limit.daily')} options={minutesOptions(t, 'limit')} onChange={choose} />
      <Txt kind="note" tone="secondary">
        {t('setup.timeNote')}
      </Txt>
    </SetupStep>
  );
}

export function PinStep({ onBack, onNext }) {
  const { t } = useTranslation();
  const { pinOffer } = useApp();
  function skip() {
    pinOffer.noteMade();
    onNext();
  }
  return (
    <SetupStep
      step="pin"
      question={t('pin.title')}
      onBack={onBack}
      next={{ kind: 'plain', testID: 'pin-skip', title: t('pin.skip'), onPress: skip }}
    >
      <Txt tone="secondary">{t('pin.urgeText')}</Txt>
      <PinSetup onDone={onNext} />
    </SetupStep>
  );
}

export function HandOverStep({ profile, onBack, onAnother }) {
  const { t } = useTranslation();
  const { family, overlay } = useApp();
  const { name } = profile;
  async function handOver() {
    if ((await family.switchTo(profile.id)) === 'unsaved') overlay.toast({ key: 'profile.switchFailed' });
  }
  return (
    <SetupStep
      step="handOver"
      onBack={onBack}
      next={{ title: t('setup.handOver', { name }), onPress: handOver }}
    >
      <View style={styles.handOver}>
        <Face profile={profile} size={128} />
        <Txt kind="display" role="heading" isCentered>
          {t('setup.ready', { name })}
        </Txt>
        <Txt tone="secondary" isCentered>
          {t('setup.readyNote', { name })}
        </Txt>
      </View>
      <Button
        kind="secondary"
        testID="setup-another"
        icon="add"
        title={t('setup.another')}
        onPress={onAnother}
      />
    </SetupStep>
  );
}
