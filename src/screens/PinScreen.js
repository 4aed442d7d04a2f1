import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { Txt } from '../components/common/Txt';
import { ParentCheck } from '../components/parent/ParentCheck';
import { PinSetup } from '../components/parent/PinSetup';
import { useApp, useAppValue } from '../context/appContext';

export function PinScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { parentCheck, overlay, parentSession } = useApp();
  const mayChange = useAppValue(parentCheck.mayChangePin);
  useEffect(() => parentSession.endPinChange, [parentSession]);

  async function remove() {
    const isRemoved = (await parentCheck.removePin()) === 'saved';
    overlay.toast({ key: isRemoved ? 'pin.removed' : 'pin.unsaved' });
    if (isRemoved) navigation.goBack();
  }

  return (
    <Screen title={t(params?.removes ? 'pin.remove' : 'pin.title')} onBack={navigation.goBack}>
      {!mayChange && <ParentCheck isForPinChange />}
      {mayChange && !params?.removes && <PinSetup onDone={navigation.goBack} />}
      {mayChange && params?.removes && (
        <>
          <Txt>{t('pin.removeText')}</Txt>
          <Button kind="danger" testID="confirm" title={t('pin.remove')} onPress={remove} />
        </>
      )}
    </Screen>
  );
}
