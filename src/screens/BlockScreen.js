import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { Group } from '../components/common/Rows';
import { Screen } from '../components/common/Screen';
import { VideoRow } from '../components/feed/VideoRow';
import { useApp } from '../context/appContext';

// Reached from a child's Player, through the parent check.
export function BlockScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { activity, profiles } = useApp();
  const { video } = params;
  function block() {
    activity.setBlocked(profiles.activeId(), video, true);
    navigation.goBack();
  }
  return (
    <Screen title={t('block.title')} onBack={navigation.goBack}>
      <Group note={t('block.note', { name: profiles.active()?.name })}>
        <VideoRow video={video} />
      </Group>
      <Button
        kind="danger"
        testID={`block-${video.id}`}
        icon="ban-outline"
        title={t('block.action')}
        onPress={block}
      />
    </Screen>
  );
}
