import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp, useAppState } from '../../context/appContext';
import { Banner } from '../common/Banner';
import { Button, IconButton } from '../common/Button';

const NAMED_IN_BANNER = 3;
const NAMED_IN_SHEET = 200;

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -8, marginBottom: -6 },
});

function summaryOf({ added, duplicates, overLimit }, leftOut, t) {
  const named = leftOut
    .slice(0, NAMED_IN_BANNER)
    .map(({ name, reason }) => `${name} (${t(`leftOut.${reason}`)})`);
  const more = leftOut.length - named.length;
  return [
    t('import.added', { count: added.length }),
    duplicates > 0 && t('import.duplicates', { count: duplicates }),
    overLimit.length > 0 && t('import.overLimit', { count: overLimit.length }),
    named.length > 0 &&
      t(more ? 'import.leftOutAndMore' : 'import.leftOut', { names: named.join(', '), more }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function ImportNotice({ onUpgrade }) {
  const { t } = useTranslation();
  const { overlay, parentSession, profiles, transfer } = useApp();
  const { progress, report, offersMarking, isChildLooking } = useAppState(() => ({
    ...transfer.store.getState(),
    offersMarking: transfer.offersMarking(),
    isChildLooking: profiles.isChild() && !parentSession.isOpen(),
  }));
  if (progress) {
    const key = progress.isFetching
      ? 'import.fetching'
      : progress.total
        ? 'import.resolving'
        : 'import.reading';
    return <Banner icon="hourglass-outline" text={t(key, progress)} />;
  }
  // It names things that a child was not given.
  if (!report || isChildLooking) return null;

  const close = (
    <IconButton
      testID="import-close"
      icon="close"
      tone="secondary"
      label={t('common.close')}
      onPress={transfer.dismissReport}
    />
  );
  const { problem, profileName, leftOut, overLimit } = report;
  if (problem) {
    return (
      <Banner
        testID="import-report"
        icon="alert-circle-outline"
        tone="danger"
        title={t('import.invalid')}
        text={t(`problem.${problem.code}`, problem.values)}
      >
        {close}
      </Banner>
    );
  }

  const all = [...leftOut, ...overLimit.map(({ id, title }) => ({ name: title || id, reason: 'overLimit' }))];
  const showAll = () =>
    overlay.showSheet({
      title: t('import.notAdded'),
      options: [
        ...all
          .slice(0, NAMED_IN_SHEET)
          .map(({ name, reason }) => ({ title: name, note: upperFirst(t(`leftOut.${reason}`)) })),
        all.length > NAMED_IN_SHEET && { title: t('common.andMore', { count: all.length - NAMED_IN_SHEET }) },
      ],
    });
  const actions = (
    <View style={styles.actions}>
      {overLimit.length > 0 && (
        <Button kind="plain" testID="import-upgrade" title={t('import.upgrade')} onPress={onUpgrade} />
      )}
      {offersMarking && (
        <Button
          kind="plain"
          testID="import-mark"
          title={t('import.mark')}
          onPress={transfer.markImportedWatched}
        />
      )}
      {all.length > Math.min(leftOut.length, NAMED_IN_BANNER) && (
        <Button kind="plain" testID="import-details" title={t('import.which')} onPress={showAll} />
      )}
    </View>
  );
  return (
    <Banner
      testID="import-report"
      icon="checkmark-circle-outline"
      title={t(profiles.all().length > 1 ? 'import.doneFor' : 'import.done', { name: profileName })}
      text={summaryOf(report, leftOut, t)}
      below={actions}
    >
      {close}
    </Banner>
  );
}
