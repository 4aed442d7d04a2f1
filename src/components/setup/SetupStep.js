import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/look';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { Txt } from '../common/Txt';

export const SETUP_STEPS = ['who', 'channels', 'time', 'pin', 'handOver'];

const useStyles = makeStyles((colors) => ({
  dots: { flexDirection: 'row', gap: 5, paddingRight: 8 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.outline },
  current: { width: 20, backgroundColor: colors.accent },
}));

// One short page of setting up for a child. `next` is its button's props.
export function SetupStep({ step, question, onBack, next, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t('setup.step', { step: SETUP_STEPS.indexOf(step) + 1, total: SETUP_STEPS.length });
  const dots = (
    <View style={styles.dots} accessible role="img" aria-label={label}>
      {SETUP_STEPS.map((name) => (
        <View key={name} style={[styles.dot, name === step && styles.current]} />
      ))}
    </View>
  );
  return (
    <Screen
      title={t('setup.short')}
      onBack={onBack}
      actions={dots}
      footer={next && <Button testID="setup-next" title={t('common.continue')} {...next} />}
    >
      {question && (
        <Txt kind="display" role="heading" maxFontSizeMultiplier={1.5}>
          {question}
        </Txt>
      )}
      {children}
    </Screen>
  );
}
