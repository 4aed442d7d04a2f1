import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { Group, Row } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { Txt } from '../components/common/Txt';
import { AddButton } from '../components/feed/FeedHeader';
import { FoundCopyRow, RestoreRow } from '../components/settings/BackupRows';
import { SyncToggle } from '../components/settings/SyncRows';
import { useApp, useAppValue } from '../context/appContext';

const POINTS = { feed: 'albums-outline', privacy: 'eye-off-outline', family: 'people-outline' };

const styles = StyleSheet.create({ stack: { gap: 10 } });

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { family, profiles, systemCopy, transfer } = useApp();
  const isFound = useAppValue(systemCopy.isFound);
  // Where a PIN has been set already, these are behind it.
  const inSettings = !useAppValue(family.isUnprotected) && {
    onPress: () => navigation.navigate('SettingsTab'),
  };
  return (
    <Screen title={t('app.name')} actions={<AddButton />}>
      <View style={styles.stack}>
        <Txt kind="display" role="heading">
          {t('welcome.title')}
        </Txt>
        <Txt tone="secondary">{t('welcome.text')}</Txt>
      </View>
      {isFound && (
        <Group>
          <FoundCopyRow {...inSettings} />
        </Group>
      )}
      <View style={styles.stack}>
        <Button
          testID="welcome-paste"
          icon="link"
          title={t('welcome.paste')}
          onPress={() => navigation.navigate('AddChannel')}
        />
        <Button
          testID="welcome-suggested"
          kind="secondary"
          icon="compass-outline"
          title={t('welcome.suggested')}
          onPress={() => navigation.navigate('AddChannel', { tab: 'suggested' })}
        />
        <Button
          testID="welcome-child"
          kind="secondary"
          icon="happy-outline"
          title={t('setup.title')}
          onPress={() => navigation.navigate('ProfilesTab', { screen: 'ChildSetup', initial: false })}
        />
      </View>
      <Group title={t('welcome.bring')}>
        <Row
          testID="welcome-import"
          icon="download-outline"
          title={t('import.title')}
          note={`${t('import.note')} ${t('import.steps')}`}
          onPress={() => transfer.importInto(profiles.activeId())}
        />
        <RestoreRow testID="welcome-restore" {...inSettings} />
        <SyncToggle testID="welcome-sync" title={t('welcome.sync')} {...inSettings} />
      </Group>
      <Group note={t('app.notAffiliated')}>
        {Object.entries(POINTS).map(([point, icon]) => (
          <Row
            key={point}
            icon={icon}
            title={t(`welcome.${point}.title`)}
            note={t(`welcome.${point}.text`)}
          />
        ))}
      </Group>
    </Screen>
  );
}
