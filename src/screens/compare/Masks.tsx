import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MaskView } from '../../components/mask/MaskView';
import { Badge } from '../../components/ui/Badge';
import { layout } from '../../components/ui/layout';
import { space, textGrowth } from '../../config/theme';
import { LETTERS, type Both } from '../../domain/comparison/choices';
import type { Take } from '../../domain/take';
import { useTakeFeed } from '../../hooks/usePlayback';
import { TextLimit } from '../../hooks/useTextScale';
import type { Playback } from '../../services/stage/playback';

function Mask({
  letter,
  take,
  playback,
}: {
  letter: string;
  take: Take;
  playback: Playback;
}): ReactNode {
  const feed = useTakeFeed(playback, take);
  return (
    <View role="group" aria-label={`Mask ${letter}`} style={[layout.card, styles.mask]}>
      <MaskView labelsAt="bottom" feed={feed} facing="viewer" mirrorMode="off" headStill />
      <TextLimit value={textGrowth.overFace}>
        <Badge glass label={letter} style={styles.letter} />
      </TextLimit>
    </View>
  );
}

/** Raw values whatever the mirror mode, with both heads held facing forward. */
export function Masks({ takes, playback }: { takes: Both<Take>; playback: Playback }): ReactNode {
  return (
    <View style={layout.row}>
      {takes.map((take, at) => (
        <Mask key={at} letter={LETTERS[at]} take={take} playback={playback} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { flex: 1, aspectRatio: 0.8, overflow: 'hidden' },
  letter: { position: 'absolute', top: space.xs, left: space.xs },
});
