import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/ui/layout';
import { LiveBar } from '../../components/ui/LiveBar';
import { Select } from '../../components/ui/Select';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';
import { TRACKED, type Frame } from '../../domain/frame';
import { LOCATIONS, SIDE_NAMES, locationName, type Location } from '../../domain/locations';
import { isMeasured } from '../../domain/take';
import { useFeedValue } from '../../hooks/useFeedValue';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useServices } from '../../hooks/useServices';
import { useNarrow, useTextScale } from '../../hooks/useTextScale';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { maskChanged } from '../../store/slices/mask';

const OPTIONS = [...LOCATIONS]
  .sort((a, b) => Number(a.label > b.label) - Number(a.label < b.label))
  .map(location => ({ value: location.index, label: locationName(location) }));

function Reading({ location }: { location: Location }): ReactNode {
  const figure = useFeedValue(useLiveFace().feed, frame =>
    frame[TRACKED] ? frame[location.index].toFixed(2) : null,
  );
  // As wide without a face as with one, so that nothing beside it moves.
  const minWidth = 8 + 38 * useTextScale();
  return (
    <View
      accessible
      role="meter"
      aria-label={locationName(location)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * Number(figure ?? 0))}
      aria-valuetext={figure ?? 'No face found'}
    >
      <Text variant="heading" tabular style={[styles.figure, { minWidth }]}>
        {figure ?? '–'}
      </Text>
    </View>
  );
}

/** One chosen value, always raw: the mirror mode never reaches it. */
export function PreviewBar(): ReactNode {
  const { feed } = useLiveFace();
  const dispatch = useAppDispatch();
  const location = LOCATIONS[useAppSelector(state => state.mask.previewLocationIndex)];
  const { index, side, label } = location;
  const measured = isMeasured(useServices().tracker.profile, location.key);
  const narrow = useNarrow();
  const levelOf = useCallback((frame: Frame) => frame[index], [index]);
  return (
    <View style={[layout.card, styles.card]}>
      <View style={[layout.row, styles.top]}>
        <Select
          label="Preview location"
          options={OPTIONS}
          value={index}
          onChoose={previewLocationIndex => dispatch(maskChanged({ previewLocationIndex }))}
          style={layout.shrink}
        >
          <Text variant={narrow ? 'small' : 'body'} style={layout.shrink}>
            {side !== 'none' && (
              <>
                <Text variant={narrow ? 'label' : 'strong'} colour={side}>
                  {SIDE_NAMES[side]}
                </Text>
                {' · '}
              </>
            )}
            {label}
          </Text>
        </Select>
        {measured && <Reading key={index} location={location} />}
      </View>
      {measured ? (
        <LiveBar
          key={index}
          feed={feed}
          levelOf={levelOf}
          colour={side === 'none' ? 'accent' : side}
        />
      ) : (
        <Text variant="small" colour="secondary">
          Not measured by this tracker
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  figure: { textAlign: 'right' },
  top: { justifyContent: 'space-between' },
});
