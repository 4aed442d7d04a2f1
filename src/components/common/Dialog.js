import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { makeStyles } from '../../context/look';
import { useBack } from '../../context/useBack';
import { Button } from './Button';
import { Field } from './Field';
import { Icon } from './Icon';
import { Txt } from './Txt';

const useStyles = makeStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: 20 },
  box: {
    width: '100%',
    maxWidth: 340,
    borderRadius: 16,
    padding: 20,
    gap: 10,
    backgroundColor: colors.surface,
  },
  badge: { alignSelf: 'center', padding: 12, borderRadius: 24, backgroundColor: colors.tint },
}));

// `buttons` are Button props with a `value`. With `input` ({ label, value, faultOf }), the first gives what was typed.
export function Dialog({ icon, title, text, input, buttons, hasCancel = true, answer }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [typed, setTyped] = useState(input?.value ?? '');
  const [fault, setFault] = useState(null);
  useBack(true, () => answer(undefined));

  function submit() {
    const found = input.faultOf?.(typed);
    if (found) setFault(found);
    else answer(typed);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.scrim]}
      role="dialog"
      aria-label={title}
      aria-modal
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
        <View style={styles.box}>
          <View style={styles.badge}>
            <Icon name={icon} size={24} tone="accent" />
          </View>
          <Txt kind="heading" role="heading" isCentered>
            {title}
          </Txt>
          {text && (
            <Txt kind="note" tone="secondary" isCentered>
              {text}
            </Txt>
          )}
          {input && (
            <Field
              label={input.label}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={submit}
              error={fault}
              autoFocus
            />
          )}
          {buttons.map(({ value, ...button }) => (
            <Button key={button.title} {...button} onPress={input ? submit : () => answer(value)} />
          ))}
          {hasCancel && <Button kind="plain" title={t('common.cancel')} onPress={() => answer(undefined)} />}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
