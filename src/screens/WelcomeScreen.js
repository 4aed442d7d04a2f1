import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { Group, Row } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { Txt } from '../components/common/Txt';
import { AddButton } from '../components/feed/FeedHeader';

const POINTS = { feed: 'albums-outline', privacy: 'eye-off-outline', family: 'people-outline' };

const styles = StyleSheet.create({ stack: { gap: 10 } });

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('app.name')} actions={<AddButton />}>
      <View style={styles.stack}>
        <Txt kind="display" role="heading">
          {t('welcome.title')}
        </Txt>
        <Txt tone="secondary">{t('welcome.text')}</Txt>
      </View>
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
      </View>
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
