import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PIN_MAX } from '../../config/limits';
import { useApp, useAppState } from '../../context/appContext';
import { Button } from '../common/Button';
import { Fault, Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { Txt } from '../common/Txt';
import { PinField } from './PinField';

const FAULTS = ['wrong', 'unsaved', 'keystore'];
const CHANGING_PIN = { mayChangePin: true };

const styles = StyleSheet.create({
  box: { width: '100%', maxWidth: 360, alignSelf: 'center', gap: 12 },
  top: { alignItems: 'center', gap: 8 },
});

function TypedAnswer({ label, error, onAnswer, ...props }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  function submit() {
    if (!text.trim()) return;
    setText('');
    onAnswer(text);
  }
  return (
    <Field
      label={label}
      error={error}
      value={text}
      onChangeText={setText}
      onSubmitEditing={submit}
      blurOnSubmit={false}
      // The system's menu offers a web search.
      contextMenuHidden
      autoFocus
      {...props}
    >
      <Button title={t('check.submit')} onPress={submit} />
    </Field>
  );
}

// Biometrics, else the PIN, else a sum. With `isForPinChange` it asks for the current PIN of a parent already inside.
export function ParentCheck({ isForPinChange = false }) {
  const { t } = useTranslation();
  const { parentCheck, parentLock } = useApp();
  const { pin, biometrics, sum, waitSec } = useAppState(() => ({
    ...parentLock.get(),
    ...parentCheck.store.getState(),
    waitSec: parentCheck.waitSec(),
  }));
  const [isRecovering, setRecovering] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const pinField = useRef(null);
  const method = isRecovering && pin ? 'code' : pin ? 'pin' : 'sum';
  const error =
    FAULTS.includes(outcome) && t(outcome === 'wrong' ? `check.wrong.${method}` : `check.${outcome}`);

  const askBiometrics = () =>
    parentCheck.answerBiometrics(
      { promptMessage: t('check.title'), cancelLabel: t('common.cancel') },
      { isRecovery: isRecovering },
    );
  const begin = useEffectEvent(() => {
    parentCheck.newSum();
    if (biometrics && !isForPinChange) askBiometrics();
  });
  useEffect(() => begin(), []);

  async function answerPin(typed) {
    setOutcome(await parentCheck.answerPin(typed, isForPinChange ? CHANGING_PIN : undefined));
    pinField.current?.clear();
  }
  function setMode(recovering) {
    setOutcome(null);
    setRecovering(recovering);
  }

  const inputs = {
    pin: () => (
      <PinField
        ref={pinField}
        testID="parent-input"
        label={t(isForPinChange ? 'check.currentPin' : 'check.pin')}
        digits={pin.length || PIN_MAX}
        error={error}
        onFilled={answerPin}
      />
    ),
    sum: () => (
      <>
        <Txt kind="display" testID="parent-question" isCentered maxFontSizeMultiplier={1.4}>
          {sum ? t('check.sum', sum) : ''}
        </Txt>
        <TypedAnswer
          testID="parent-input"
          label={t('check.answer')}
          inputMode="numeric"
          error={error}
          onAnswer={(text) => parentCheck.answerSum(text).then(setOutcome)}
        />
      </>
    ),
    code: () => (
      <TypedAnswer
        testID="recovery-input"
        label={t('check.code')}
        autoCapitalize="characters"
        error={error}
        onAnswer={(text) => parentCheck.answerRecoveryCode(text).then(setOutcome)}
      />
    ),
  };

  return (
    <View style={styles.box} testID="parent-check">
      <View style={styles.top}>
        <Icon name="lock-closed-outline" size={40} tone="accent" />
        <Txt tone="secondary" isCentered>
          {t(`check.intro.${method}`)}
        </Txt>
      </View>
      {waitSec > 0 ? (
        <Fault
          testID="parent-wait"
          role="timer"
          kind="label"
          isCentered
          text={t('check.wait', { count: waitSec })}
        />
      ) : (
        <>
          {inputs[method]()}
          {biometrics && (isRecovering || !isForPinChange) && (
            <Button
              kind="secondary"
              icon="finger-print"
              title={t('check.useBiometrics')}
              onPress={askBiometrics}
            />
          )}
          {pin && (
            <Button
              kind="plain"
              title={t(isRecovering ? 'check.usePin' : 'check.forgot')}
              onPress={() => setMode(!isRecovering)}
            />
          )}
        </>
      )}
    </View>
  );
}
