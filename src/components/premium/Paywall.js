import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FREE_CHANNELS } from '../../config/limits';
import { useApp, useAppState } from '../../context/appContext';
import { yearlySavingOf } from '../../rules/family/plan';
import { Button } from '../common/Button';
import { Fault } from '../common/Field';
import { Screen } from '../common/Screen';
import { Txt } from '../common/Txt';
import { Comparison } from './Comparison';
import { Offer } from './Offer';
import { OwnedPlan } from './OwnedPlan';

const styles = StyleSheet.create({
  stack: { gap: 10 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 12 },
});

const approveInSandbox = async (overlay, t) =>
  (await overlay.ask({
    icon: 'flask-outline',
    title: t('sandbox.title'),
    text: t('sandbox.text'),
    buttons: [
      { testID: 'sandbox-approve', title: t('sandbox.approve'), value: 'success' },
      { testID: 'sandbox-fail', kind: 'secondary', title: t('sandbox.fail'), value: 'error' },
    ],
  })) ?? 'cancel';

// `reason` is what needed Premium: 'channels', 'profiles' or 'child'.
export function Paywall({ reason = 'none', onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { overlay, premium, services } = useApp();
  const { isPremium, source } = useAppState(() => ({
    isPremium: premium.isActive(),
    source: premium.entitlement().source,
  }));
  const [shop, setShop] = useState(null);
  const [isBusy, setBusy] = useState(false);
  useEffect(() => {
    if (!shop) premium.products().then(setShop);
  }, [premium, shop]);

  async function transact(action) {
    setBusy(true);
    const outcome = await action();
    setBusy(false);
    // A purchase that something was waiting for shows itself by that going on.
    const goesOn = reason !== 'none' && premium.isActive();
    if (outcome !== 'cancel' && outcome !== 'refused' && !goesOn)
      overlay.toast({ key: `purchase.${outcome}` });
  }

  // A second subscription would be charged beside the first, so a subscriber is offered only the one-time purchase.
  const offered = (shop?.products ?? []).filter(
    ({ id }) => !isPremium || (source !== 'lifetime' && id === 'lifetime'),
  );
  return (
    <Screen title={t('paywall.title')} onBack={onBack} testID="paywall">
      {isPremium ? (
        <OwnedPlan />
      ) : (
        <View style={styles.stack}>
          <Txt kind="heading">{t(`paywall.reason.${reason}`, { max: FREE_CHANNELS })}</Txt>
          {reason !== 'channels' && (
            <Txt kind="note" tone="secondary">
              {t('paywall.kidMode')}
            </Txt>
          )}
        </View>
      )}
      {offered.length > 0 && (
        <View style={styles.stack}>
          {services.billing.isSandbox && (
            <Txt kind="strong" tone="secondary">
              {t('sandbox.notice')}
            </Txt>
          )}
          {offered.map(({ id, price }) => (
            <Offer
              key={id}
              id={id}
              price={price}
              saving={id === 'yearly' ? yearlySavingOf(offered) : 0}
              disabled={isBusy}
              onPress={() => transact(() => premium.buy(id, () => approveInSandbox(overlay, t)))}
            />
          ))}
          {!isPremium && (
            <Txt kind="note" tone="secondary">
              {t('paywall.renewal')}
            </Txt>
          )}
        </View>
      )}
      {shop?.problem && (
        <>
          <Fault text={t(`problem.${shop.problem}`)} isCentered />
          <Button title={t('common.retry')} onPress={() => setShop(null)} />
        </>
      )}
      <Comparison />
      <Button
        testID="restore"
        kind="secondary"
        title={t('paywall.restore')}
        disabled={isBusy}
        onPress={() => transact(premium.restore)}
      />
      <View style={styles.links}>
        {['terms', 'privacy'].map((page) => (
          <Button
            key={page}
            kind="plain"
            title={t(`page.${page}`)}
            onPress={() => navigation.navigate('Page', { page })}
          />
        ))}
      </View>
    </Screen>
  );
}
