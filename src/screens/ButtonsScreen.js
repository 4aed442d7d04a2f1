import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { IconButton } from '../components/common/Button';
import { Icon } from '../components/common/Icon';
import { Screen } from '../components/common/Screen';
import { Txt } from '../components/common/Txt';
import { BUTTON_ICONS } from '../components/player/buttonIcons';
import { GUTTER, READING_WIDTH, TARGET } from '../config/theme';
import { useApp, useAppState } from '../context/appContext';
import { makeStyles } from '../context/look';
import { arrangeButtons, moveButton, withArrangement } from '../rules/player/playerButtons';

const useStyles = makeStyles((colors) => ({
  content: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', padding: GUTTER, gap: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
  handle: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, minWidth: 0, paddingLeft: 8 },
}));

export function ButtonsScreen({ navigation, route: { params } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { family, services } = useApp();
  const scrollable = useAnimatedRef();
  const { stored, isKid } = useAppState(({ profiles }) => ({
    stored: profiles.preferencesFor(params.profileId).buttons,
    isKid: profiles.get(params.profileId)?.isKid,
  }));
  const buttons = useMemo(
    () => arrangeButtons(stored, { isKid, hasPip: Boolean(services.screen.pipKind()) }),
    [stored, isKid, services],
  );
  const save = (arranged) =>
    family.setPreference(params.profileId, 'buttons', withArrangement(stored, arranged));

  function renderRow({ item: { kind, visible }, index }) {
    const name = t(`button.${kind}`);
    const tone = visible ? 'text' : 'secondary';
    const move = (step) => ({
      isRepeatable: true,
      disabled: !buttons[index + step],
      onPress: () => save(moveButton(buttons, index, index + step)),
    });
    const toggle = () =>
      save(buttons.map((button) => (button.kind === kind ? { kind, visible: !visible } : button)));
    return (
      <View style={styles.row}>
        <Sortable.Handle>
          <View style={styles.handle} testID={`drag-${kind}`}>
            <Icon name="reorder-three-outline" tone="secondary" />
          </View>
        </Sortable.Handle>
        <Icon name={BUTTON_ICONS[kind]} size={20} tone={tone} />
        <Txt kind="note" tone={tone} style={styles.name}>
          {name}
        </Txt>
        <IconButton icon="chevron-up" label={t('buttons.up', { name })} {...move(-1)} />
        <IconButton icon="chevron-down" label={t('buttons.down', { name })} {...move(1)} />
        <IconButton
          icon={visible ? 'eye' : 'eye-off-outline'}
          role="switch"
          isRepeatable
          aria-checked={visible}
          label={t('buttons.show', { name })}
          onPress={toggle}
        />
      </View>
    );
  }

  return (
    <Screen isBare title={t('buttons.title')} onBack={navigation.goBack}>
      <Animated.ScrollView ref={scrollable} contentContainerStyle={styles.content}>
        <Txt kind="note" tone="secondary">
          {t('buttons.note')}
        </Txt>
        <Sortable.Grid
          data={buttons}
          keyExtractor={({ kind }) => kind}
          renderItem={renderRow}
          rowGap={6}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollable}
          onDragEnd={({ data }) => save(data)}
        />
      </Animated.ScrollView>
    </Screen>
  );
}
