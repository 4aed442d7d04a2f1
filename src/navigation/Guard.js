import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { ParentCheck } from '../components/parent/ParentCheck';
import { PinSetup } from '../components/parent/PinSetup';
import { useApp, useAppState } from '../context/appContext';

// The one way into a protected area. Its children are mounted only while it has the focus and the pass.
export function Guard({ area, hasBack = false, children }) {
  const { t } = useTranslation();
  const { pass } = useApp();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useLayoutEffect(() => (isFocused ? pass.enter(area) : undefined), [pass, area, isFocused]);
  const { isHere, isOpen, mustChoosePin } = useAppState(() => ({
    isHere: pass.visit()?.area === area,
    isOpen: pass.isOpenFor(area),
    mustChoosePin: pass.store.getState().mustChoosePin,
  }));

  if (!isFocused || !isHere) return null;
  if (isOpen && !mustChoosePin) return children;
  return (
    <Screen title={t(isOpen ? 'pin.title' : 'check.title')} onBack={hasBack ? navigation.goBack : undefined}>
      {isOpen ? <PinSetup /> : <ParentCheck />}
    </Screen>
  );
}

// For a screen that an adult opens freely and a child does not.
export function GuardUnlessAdult({ area, children }) {
  const isAdult = useAppState((app) => app.isAdult());
  return isAdult ? (
    children
  ) : (
    <Guard area={area} hasBack>
      {children}
    </Guard>
  );
}
