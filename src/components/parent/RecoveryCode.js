import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../context/appContext';
import { Button } from '../common/Button';
import { Fault } from '../common/Field';
import { Txt } from '../common/Txt';

const styles = StyleSheet.create({
  box: { width: '100%', maxWidth: 360, alignSelf: 'center', gap: 16 },
  code: { fontSize: 24, letterSpacing: 1, fontVariant: ['tabular-nums'] },
});

export function RecoveryCode() {
  const { t } = useTranslation();
  const { parentCheck, parentSession } = useApp();
  // Undefined while it is being read, and null if it cannot be.
  const [code, setCode] = useState(undefined);
  const [isUnsaved, setUnsaved] = useState(false);
  useEffect(() => void parentCheck.readRecoveryCode().then(setCode), [parentCheck]);
  if (code === undefined) return null;

  const keep = async () => setUnsaved(!(await parentCheck.keepRecoveryCode()));
  return (
    <View style={styles.box}>
      <Txt isCentered>{t(code ? 'recovery.intro' : 'recovery.unreadable')}</Txt>
      {code && (
        <>
          <Txt kind="display" testID="recovery-code" selectable isCentered style={styles.code}>
            {code}
          </Txt>
          <Txt kind="note" tone="secondary" isCentered>
            {t('recovery.note')}
          </Txt>
          <Fault text={isUnsaved && t('pin.unsaved')} isCentered />
          <Button testID="recovery-done" title={t('recovery.kept')} onPress={keep} />
        </>
      )}
      <Button
        kind="plain"
        testID="recovery-later"
        title={t('recovery.later')}
        onPress={() => parentSession.setShowsRecoveryCode(false)}
      />
    </View>
  );
}
