import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { ParentCheck } from '../components/parent/ParentCheck';
import { PinSetup } from '../components/parent/PinSetup';
import { RecoveryCode } from '../components/parent/RecoveryCode';
import { useApp, useAppValue } from '../context/appContext';
import { DraftsContext } from '../context/useDraft';

// The one way into a protected area. Its children are mounted only while it has the focus and the pass.
export function Guard({ area, onBack, children }) {
  const { t } = useTranslation();
  const { parentSession, parentCheck } = useApp();
  const isFocused = useIsFocused();
  const [drafts] = useState(() => new Map());
  useLayoutEffect(
    () => (isFocused ? parentSession.enter(area) : undefined),
    [parentSession, area, isFocused],
  );
  const step = useAppValue(() => {
    if (parentSession.visit()?.area !== area) return 'elsewhere';
    if (!parentSession.isOpenFor(area)) return 'check';
    if (parentSession.store.getState().mustChoosePin) return 'pin';
    return parentCheck.showsRecoveryCode() ? 'recovery' : 'open';
  });

  if (!isFocused || step === 'elsewhere') return null;
  if (step === 'open') return <DraftsContext value={drafts}>{children}</DraftsContext>;
  return (
    <Screen title={t(`${step}.title`)} onBack={onBack}>
      {step === 'check' && <ParentCheck />}
      {step === 'pin' && <PinSetup />}
      {step === 'recovery' && <RecoveryCode />}
    </Screen>
  );
}

// For a screen that an adult opens freely and a child does not.
export function GuardUnlessAdult({ area, children }) {
  const navigation = useNavigation();
  const isChild = useAppValue(({ profiles }) => profiles.isChild());
  return isChild ? (
    <Guard area={area} onBack={navigation.goBack}>
      {children}
    </Guard>
  ) : (
    children
  );
}
