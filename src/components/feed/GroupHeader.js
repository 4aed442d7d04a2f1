import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp, useAppValue } from '../../context/appContext';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';
import { showGroupMenu } from './videoMenus';

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: 5 },
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});

export function GroupHeader({ group, hasCount }) {
  const { t } = useTranslation();
  const app = useApp();
  const canMark = useAppValue(({ profiles }) => !profiles.isChild());
  const name = group.name || t('folder.none');
  return (
    <View style={styles.header}>
      <Tap
        testID={`group-${name}`}
        aria-expanded={!group.isCollapsed}
        onPress={() => app.feed.toggleGroup(group.id)}
        style={styles.toggle}
      >
        <Icon name={group.isCollapsed ? 'chevron-forward' : 'chevron-down'} size={18} tone="secondary" />
        <Txt kind="title" numberOfLines={1} style={styles.name}>
          {name}
        </Txt>
        {hasCount && (
          <Txt kind="note" tone="secondary">
            {group.videos.length}
          </Txt>
        )}
      </Tap>
      {canMark && (
        <IconButton
          icon="checkmark-done-outline"
          size={20}
          label={t('video.menu', { title: name })}
          onPress={() => showGroupMenu(app, t, group, name)}
        />
      )}
    </View>
  );
}
