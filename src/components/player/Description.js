import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../context/appContext';
import { useColors } from '../../context/look';
import { useTapGuard } from '../../context/useTapGuard';
import { formatClock } from '../../utils/format';
import { readDescription } from '../../utils/youtube/descriptionParser';
import { Icon } from '../common/Icon';
import { Group, Row } from '../common/Rows';
import { Txt } from '../common/Txt';

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  time: { minWidth: 44 },
  chapter: { minHeight: 44, paddingVertical: 6 },
});

function Chapters({ chapters }) {
  const { t } = useTranslation();
  const { player } = useApp();
  const current = useStore(player.time, ({ sec }) =>
    chapters.findLastIndex(({ startSec }) => startSec <= sec),
  );
  return (
    <Group title={t('player.chapters')}>
      {chapters.map(({ startSec, label }, index) => (
        <Row
          key={startSec}
          testID={`chapter-${startSec}`}
          aria-current={index === current}
          leading={
            <Txt kind="title" tone="accent" style={styles.time}>
              {formatClock(startSec)}
            </Txt>
          }
          title={label}
          tone={index === current ? 'accent' : 'text'}
          trailing={index === current ? <Icon name="volume-medium" size={18} tone="accent" /> : null}
          onPress={() => player.seek(startSec)}
          style={styles.chapter}
        />
      ))}
    </Group>
  );
}

export function Description({ video, isKid }) {
  const { descriptions, player, services } = useApp();
  const color = useColors().accent;
  const guarded = useTapGuard();
  const { id, channelId, descriptionPage } = video;
  const durationSec = video.isLengthConfirmed ? video.durationSec : 0;
  const [text, setText] = useState('');
  useEffect(() => {
    descriptions.of({ id, channelId, descriptionPage }).then(setText);
  }, [descriptions, id, channelId, descriptionPage]);
  const { chapters, parts } = useMemo(() => readDescription(text, durationSec), [text, durationSec]);

  function actionOf({ seconds, url }) {
    if (seconds !== undefined) return () => player.seek(seconds);
    return url && !isKid ? () => services.device.openLink(url) : undefined;
  }

  return (
    <>
      {chapters.length > 0 && <Chapters chapters={chapters} />}
      {/* Selecting text opens a system menu that can search the web. */}
      <Txt testID="description" selectable={!isKid}>
        {parts.map((part, index) =>
          actionOf(part) ? (
            <Text
              key={index}
              role={part.url ? 'link' : 'button'}
              onPress={guarded(actionOf(part))}
              style={[styles.link, { color }]}
            >
              {part.text}
            </Text>
          ) : (
            part.text
          ),
        )}
      </Txt>
    </>
  );
}
