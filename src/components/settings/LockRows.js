import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useAppState } from '../../context/appContext';
import { Group, LinkRow, Row, ToggleRow } from '../common/Rows';

export function LockRows({ onPin }) {
  const { t } = useTranslation();
  const app = useApp();
  const { parentCheck, overlay, services } = app;
  const { pin, biometrics, isOn, hasKid } = useAppState(({ parentLock, profiles }) => ({
    ...parentLock.get(),
    isOn: app.parentSession.isCheckOn(),
    hasKid: profiles.hasKid(),
  }));
  const [hasBiometrics, setHasBiometrics] = useState(false);
  useEffect(() => {
    services.biometrics.isAvailable().then(setHasBiometrics);
  }, [services]);

  async function setBiometrics(isWanted) {
    const warning = {
      icon: 'finger-print',
      title: t('lock.biometrics'),
      text: t('lock.biometricsWarning'),
      buttons: [{ title: t('common.turnOn'), value: true }],
    };
    if (isWanted && !(await overlay.ask(warning))) return;
    parentCheck.setBiometrics(isWanted, { promptMessage: t('check.title'), cancelLabel: t('common.cancel') });
  }

  return (
    <Group title={t('check.title')}>
      <ToggleRow
        testID="settings-check"
        icon="lock-closed-outline"
        title={t('lock.enabled')}
        note={t(hasKid ? 'lock.forced' : 'lock.enabledNote')}
        isOn={isOn}
        disabled={hasKid}
        onChange={parentCheck.setEnabled}
      />
      <LinkRow
        testID="settings-pin"
        icon="keypad-outline"
        title={t(pin ? 'pin.change' : 'pin.set')}
        note={!pin && t('pin.setNote')}
        onPress={() => onPin(false)}
      />
      {pin && <Row icon="close-circle-outline" title={t('pin.remove')} onPress={() => onPin(true)} />}
      {(hasBiometrics || biometrics) && (
        <ToggleRow
          icon="finger-print"
          title={t('lock.biometrics')}
          isOn={biometrics}
          onChange={setBiometrics}
        />
      )}
    </Group>
  );
}
