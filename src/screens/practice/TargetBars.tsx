import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/ui/layout';
import { LiveBar } from '../../components/ui/LiveBar';
import { Text } from '../../components/ui/Text';
import { palette, radius, space, type Colour } from '../../config/theme';
import { isCoupled, movingChannels } from '../../domain/assessment/movements';
import { WITHHELD_WORDS } from '../../domain/assessment/wording';
import { SIDES, SIDE_NAMES, type BySide } from '../../domain/locations';
import type { Level } from '../../domain/practice/liveMovement';
import type { TrackerProfile } from '../../domain/take';
import { useFeedValue } from '../../hooks/useFeedValue';
import { useShortScreen } from '../../hooks/useShortScreen';
import type { FrameFeed } from '../../services/tracking/faceTracker';
import type { Exercise } from '../../types/model/practice';

/** The target stands near the end, so that the bar gives nothing for going far past it. */
const TARGET_AT = 0.75;

interface BarProps {
  label: string;
  colour: Colour;
  level: Level;
  targetPercent: number;
  feed: FrameFeed;
}

function TargetBar({ label, colour, level, targetPercent, feed }: BarProps): ReactNode {
  const levelOf = useCallback(
    () => Math.min(1, (TARGET_AT * 100 * level.excursion) / targetPercent),
    [level, targetPercent],
  );
  const percent = useFeedValue(feed, () => 10 * Math.round((10 * levelOf()) / TARGET_AT)) ?? 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={130}
      aria-valuenow={percent}
      aria-valuetext={`${percent}% of the target`}
    >
      <LiveBar feed={feed} levelOf={levelOf} colour={colour} height={14} />
    </View>
  );
}

interface Props {
  exercise: Exercise;
  moved: BySide<Level>;
  feed: FrameFeed;
  tracker: TrackerProfile;
}

/** What each side really does, whatever the mask shows. */
export function TargetBars({
  exercise: { expression, targetPercent },
  moved,
  feed,
  tracker,
}: Props): ReactNode {
  const short = useShortScreen();
  if (!movingChannels(expression, tracker)) {
    return (
      <Text colour="secondary" centred>
        This phone cannot see this movement. Just follow the voice.
      </Text>
    );
  }
  const bars: Pick<BarProps, 'label' | 'colour' | 'level'>[] =
    expression === 'pucker'
      ? [{ label: 'Lips', colour: 'accent', level: moved.left }]
      : SIDES.map(side => ({ label: SIDE_NAMES[side], colour: side, level: moved[side] }));
  return (
    <View style={[layout.card, styles.card]}>
      <View style={styles.columns}>
        <View aria-hidden style={styles.column}>
          {bars.map(({ label, colour }) => (
            <Text key={label} variant="strong" colour={colour}>
              {label}
            </Text>
          ))}
        </View>
        <View style={[layout.fill, styles.column]}>
          {bars.map(bar => (
            <TargetBar key={bar.label} {...bar} targetPercent={targetPercent} feed={feed} />
          ))}
          <View style={styles.target} />
        </View>
      </View>
      <Text variant={short ? 'caption' : 'small'} colour="secondary" centred>
        {isCoupled(expression, tracker)
          ? `If the bars match, ${WITHHELD_WORDS.coupled}`
          : 'The white line is far enough'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  columns: { flexDirection: 'row', gap: space.md, minHeight: 52 },
  column: { justifyContent: 'space-around' },
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${100 * TARGET_AT}%`,
    width: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.text,
  },
});
