import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { FRONT_VIEW, type Orbit } from '../../domain/orbit';
import type { Cell } from '../../utils/cell';

export interface ViewOptions {
  headStill: boolean;
  heatMap: boolean;
  orbitButtons: boolean;
}

interface Props {
  orbit: Cell<Orbit>;
  options: ViewOptions;
  onChange(options: ViewOptions): void;
}

/** The switches in the picture's corners, either side of the chin. */
export function ViewControls({ orbit, options, onChange }: Props): ReactNode {
  const { headStill, heatMap, orbitButtons } = options;
  return (
    <View style={[layout.row, layout.seeThrough]}>
      <IconButton
        glass
        icon="fire"
        label="Heat map"
        on={heatMap}
        onPress={() => onChange({ ...options, heatMap: !heatMap })}
      />
      <IconButton
        glass
        icon="pin-outline"
        label="Hold the head still"
        on={headStill}
        onPress={() => onChange({ ...options, headStill: !headStill })}
      />
      <View style={[layout.fill, layout.seeThrough]} />
      <IconButton glass icon="restore" label="Reset view" onPress={() => orbit.set(FRONT_VIEW)} />
      <IconButton
        glass
        icon="rotate-orbit"
        label="Turn and zoom buttons"
        on={orbitButtons}
        onPress={() => onChange({ ...options, orbitButtons: !orbitButtons })}
      />
    </View>
  );
}
