import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PIN_MAX, PIN_MIN } from '../../config/limits';
import { useApp } from '../../context/appContext';
import { isValidPin } from '../../rules/family/parentCheck';
import { Button } from '../common/Button';
import { Fault } from '../common/Field';
import { PinField } from './PinField';

const RANGE = { min: PIN_MIN, max: PIN_MAX };

const styles = StyleSheet.create({
  box: { width: '100%', maxWidth: 360, alignSelf: 'center', gap: 16 },
});

// A new PIN, twice. The guard then shows its recovery code.
export function PinSetup({ onDone }) {
  const { t } = useTranslation();
  const { parentCheck } = useApp();
  const [pin, setPin] = useState('');
  const [repeated, setRepeated] = useState('');
  const [fault, setFault] = useState(null);
  const isSaving = useRef(false);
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
    else save();
  }
  async function save() {
    if (isSaving.current) return;
    isSaving.current = true;
    const outcome = await parentCheck.savePin(pin);
    isSaving.current = false;
    if (outcome === 'saved') onDone?.();
    else setFault('unsaved');
  }
  const faultIf = (name) => fault === name && t(`pin.${name}`, RANGE);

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
      <Fault text={faultIf('unsaved')} isCentered />
      <Button testID="pin-continue" title={t('common.continue')} onPress={checkBoth} />
    </View>
  );
}
