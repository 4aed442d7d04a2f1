import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { Fault } from '../components/common/Field';
import { Group, LinkRow, Row } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { Txt } from '../components/common/Txt';
import { FREE_CHANNELS } from '../config/limits';
import { useApp, useAppState } from '../context/appContext';

const COMPARED = ['channels', 'profiles', 'kids', 'sync', 'future'];

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 10 },
  feature: { flex: 3 },
  cell: { flex: 2 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 12 },
});

const Line = ({ feature, free, premium, kind = 'note' }) => (
  <View style={styles.line}>
    <Txt kind={kind} style={styles.feature}>
      {feature}
    </Txt>
    <Txt kind={kind} tone="secondary" isCentered style={styles.cell}>
      {free}
    </Txt>
    <Txt kind="title" tone="accent" isCentered style={styles.cell}>
      {premium}
    </Txt>
  </View>
);

export function PaywallScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { overlay, premium, services } = useApp();
  const { isPremium, source } = useAppState(() => ({
    isPremium: premium.isActive(),
    source: premium.entitlement.getState().source,
  }));
  const [products, setProducts] = useState(null);
  const [isBusy, setBusy] = useState(false);
  useEffect(() => {
    if (!products) premium.products().then(setProducts);
  }, [premium, products]);

  const approveInSandbox = async () =>
    (await overlay.ask({
      icon: 'flask-outline',
      title: t('sandbox.title'),
      text: t('sandbox.text'),
      buttons: [
        { testID: 'sandbox-approve', title: t('sandbox.approve'), value: 'success' },
        { testID: 'sandbox-fail', kind: 'secondary', title: t('sandbox.fail'), value: 'error' },
      ],
    })) ?? 'cancel';

  async function transact(action) {
    setBusy(true);
    const outcome = await action();
    setBusy(false);
    if (outcome !== 'cancel' && outcome !== 'refused') overlay.toast({ key: `purchase.${outcome}` });
  }

  // A second subscription would be charged beside the first, so a subscriber is offered only the one-time purchase.
  const offered = (products ?? []).filter(
    ({ id }) => !isPremium || (source !== 'lifetime' && id === 'lifetime'),
  );
  const max = FREE_CHANNELS;
  return (
    <Screen title={t('paywall.title')} onBack={navigation.goBack} testID="paywall">
      {isPremium ? (
        <Group>
          <Row
            icon="checkmark-circle"
            title={t('paywall.active')}
            note={t(`paywall.owned.${source === 'lifetime' ? 'lifetime' : 'subscription'}`)}
          />
        </Group>
      ) : (
        <Txt kind="heading">{t(`paywall.reason.${params?.reason ?? 'none'}`, { max })}</Txt>
      )}
      <Group>
        <Line kind="title" feature="" free={t('paywall.free')} premium={t('paywall.title')} />
        {COMPARED.map((name) => (
          <Line
            key={name}
            feature={t(`compare.${name}`)}
            free={t(`compare.${name}.free`, { max })}
            premium={t(`compare.${name}.premium`)}
          />
        ))}
      </Group>
      {offered.length > 0 && (
        <Group
          title={services.billing.isSandbox ? t('sandbox.notice') : undefined}
          note={t('paywall.renewal')}
        >
          {offered.map(({ id, price }) => (
            <LinkRow
              key={id}
              testID={`buy-${id}`}
              title={t(`product.${id}`, { price })}
              note={t(`product.${id}.terms`)}
              disabled={isBusy}
              onPress={() => transact(() => premium.buy(id, approveInSandbox))}
            />
          ))}
        </Group>
      )}
      {products?.length === 0 && (
        <>
          <Fault text={t('paywall.noStore')} isCentered />
          <Button title={t('common.retry')} onPress={() => setProducts(null)} />
        </>
      )}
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
