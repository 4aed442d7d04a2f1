import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PIN_MAX, PIN_MIN } from '../../config/limits';
import { useApp } from '../../context/appContext';
import { isValidPin } from '../../rules/parentCheck';
import { Button } from '../common/Button';
import { Fault } from '../common/Field';
import { Txt } from '../common/Txt';
import { PinField } from './PinField';

const RANGE = { min: PIN_MIN, max: PIN_MAX };

const styles = StyleSheet.create({
  box: { width: '100%', maxWidth: 360, alignSelf: 'center', gap: 16 },
  code: { fontSize: 24, letterSpacing: 1, fontVariant: ['tabular-nums'] },
});

// A new PIN, twice, then its recovery code. Nothing is stored until the parent says that the code is kept.
export function PinSetup({ onDone }) {
  const { t } = useTranslation();
  const { lock, lockSettings, overlay } = useApp();
  const [pin, setPin] = useState('');
  const [repeated, setRepeated] = useState('');
  const [fault, setFault] = useState(null);
  const [code, setCode] = useState(null);
  const repeatField = useRef(null);

  function checkFirst() {
    setFault(isValidPin(pin) ? null : 'length');
    if (isValidPin(pin)) repeatField.current.focus();
  }
  function checkBoth() {
    const found = !isValidPin(pin) ? 'length' : pin !== repeated ? 'mismatch' : null;
    setFault(found);
    if (found) repeatField.current.clear();
    if (found) setRepeated('');
    else setCode(lockSettings.newRecoveryCode());
  }
  async function save() {
    if ((await lock.savePin(pin, code)) !== 'saved') return setFault('unsaved');
    overlay.toast({ key: 'pin.saved' });
    onDone?.();
  }
  const faultIf = (name) => fault === name && t(`pin.${name}`, RANGE);

  if (code) {
    return (
      <View style={styles.box}>
        <Txt isCentered>{t('pin.codeIntro')}</Txt>
        <Txt kind="display" testID="recovery-code" selectable isCentered style={styles.code}>
          {code}
        </Txt>
        <Txt kind="note" tone="secondary" isCentered>
          {t('pin.codeWarning')}
        </Txt>
        <Fault text={faultIf('unsaved')} isCentered />
        <Button testID="recovery-done" title={t('pin.codeKept')} onPress={save} />
      </View>
    );
  }
  return (
    <View style={styles.box}>
      <PinField
        testID="pin-new"
        label={t('pin.new', RANGE)}
        digits={PIN_MAX}
        error={faultIf('length')}
        onTextChange={setPin}
        onSubmit={checkFirst}
      />
      <PinField
        ref={repeatField}
        testID="pin-repeat"
        label={t('pin.repeat')}
        digits={PIN_MAX}
        autoFocus={false}
        error={faultIf('mismatch')}
        onTextChange={setRepeated}
        onSubmit={checkBoth}
      />
      <Button title={t('common.continue')} onPress={checkBoth} />
    </View>
  );
}
