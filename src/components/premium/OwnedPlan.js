import { useTranslation } from 'react-i18next';
import { useApp, useAppValue } from '../../context/appContext';
import { formatDate } from '../../utils/format';
import { Button } from '../common/Button';
import { Group, Row } from '../common/Rows';

export function OwnedPlan() {
  const { t } = useTranslation();
  const { premium } = useApp();
  const { source, expiresAt, willRenew, mayStillRenew } = useAppValue(premium.entitlement);
  // Google does not tell an app when a subscription's period ends.
  const end = willRenew ? 'renews' : willRenew === false ? 'ends' : 'paidUntil';
  const term = expiresAt ? t(`paywall.${end}`, { date: formatDate(expiresAt) }) : t('paywall.endUnknown');
  const note =
    source === 'lifetime'
      ? t('paywall.owned.lifetime')
      : `${t(`product.${source}.name`)}. ${term} ${t('paywall.owned.subscription')}`;
  return (
    <Group>
      <Row icon="checkmark-circle" title={t('paywall.active')} note={note} />
      {mayStillRenew && (
        <Row
          testID="cancel-reminder"
          icon="alert-circle-outline"
          title={t('paywall.cancelReminder')}
          note={t('paywall.cancelReminderNote')}
          trailing={<Button kind="plain" title={t('paywall.cancelled')} onPress={premium.noteCancelled} />}
        />
      )}
    </Group>
  );
}
