import { useTranslation } from 'react-i18next';
import { Group, LinkRow, Row } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { AirPlayButton } from '../components/player/AirPlayButton';
import { useApp } from '../context/appContext';

export function TvScreen({ navigation }) {
  const { t } = useTranslation();
  const { overlay, player, services } = useApp();
  const kind = services.screen.tvKind();

  const openCastSettings = () =>
    services.screen.openCastSettings().catch(() => overlay.toast({ key: 'tv.noSettings' }));
  function startRemote() {
    navigation.goBack();
    player.setFullScreen(true);
  }

  const picker = { icon: 'tv-outline', title: t(`tv.${kind}`), note: t(`tv.${kind}.note`) };
  return (
    <Screen title={t('tv.title')} onBack={navigation.goBack}>
      <Group>
        {kind === 'airPlay' ? (
          <Row {...picker} trailing={<AirPlayButton label={picker.title} />} />
        ) : (
          <LinkRow {...picker} onPress={openCastSettings} />
        )}
        <LinkRow
          icon="phone-landscape-outline"
          title={t('tv.remote')}
          note={t('tv.remote.note')}
          onPress={startRemote}
        />
      </Group>
    </Screen>
  );
}
