import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { viewModeChosen } from '../../store/slices/view';
import type { ViewMode } from '../../types/model/recording';
import { Chip } from '../ui/Chip';
import type { Option } from '../ui/ChipGroup';
import { Spanning } from '../ui/Spanning';

const MODES: Option<ViewMode>[] = [
  { value: 'camera', label: 'Camera' },
  { value: 'blurred', label: 'Blurred' },
  { value: 'mask', label: 'Mask' },
];

export function ViewModeSwitch(): ReactNode {
  const mode = useAppSelector(state => state.view.mode);
  const dispatch = useAppDispatch();
  return (
    <Spanning points={236}>
      <View role="radiogroup" aria-label="View" style={styles.capsule}>
        {MODES.map(({ value, label }) => (
          <Chip
            key={value}
            bare
            role="radio"
            label={label}
            chosen={value === mode}
            onPress={() => dispatch(viewModeChosen(value))}
          />
        ))}
      </View>
    </Spanning>
  );
}

const styles = StyleSheet.create({
  capsule: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    backgroundColor: palette.glass,
  },
});
