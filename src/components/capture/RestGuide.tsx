import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { palette, space } from '../../config/theme';
import type { RestAdvice, RestProgress } from '../../domain/solver/restTaker';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** `sketch` places the drawn face in its frame as the camera sees the real one. */
const ADVICE: Record<RestAdvice, { call: string; detail: string; sketch?: string }> = {
  noFace: { call: 'Look at the camera', detail: 'Hold it at eye level, in good light.' },
  closer: {
    call: 'Come a little closer',
    detail: 'About the length of your forearm is best.',
    sketch: 'scale(0.55)',
  },
  centre: {
    call: 'Move to the middle',
    detail: 'The camera needs to see from forehead to chin.',
    sketch: 'translate(20 12)',
  },
  straight: {
    call: 'Face straight ahead',
    detail: 'Keep both sides in view.',
    sketch: 'rotate(14) scale(0.75 1)',
  },
  openEyes: { call: 'Open your eyes', detail: 'Just as they are when you rest.' },
  hold: { call: 'Relax and keep still', detail: 'Movement is measured from your resting face.' },
};

const FRAME = 'M-29-17v-6q0-6 6-6h6M17-29h6q6 0 6 6v6M29 17v6q0 6-6 6h-6M-17 29h-6q-6 0-6-6v-6';
const OUTLINE = 'M0-21c10 0 16 7 16 18S8 22 0 22-16 8-16-3s6-18 16-18z';
const FEATURES = 'M-6.5-5v2M6.5-5v2M0-2v6M-5 11h10';

function FaceSketch({ advice }: { advice: RestAdvice }): ReactNode {
  const found = advice !== 'noFace';
  return (
    <View aria-hidden>
      <Svg width={56} height={56} viewBox="-32 -32 64 64">
        <G fill="none" strokeWidth={2.5} strokeLinecap="round">
          <Path d={FRAME} stroke={advice === 'hold' ? palette.success : palette.accent} />
          <G transform={ADVICE[advice].sketch} stroke={found ? palette.text : palette.secondary}>
            <Path d={OUTLINE} strokeDasharray={found ? undefined : '2,6'} />
            {found && <Path d={FEATURES} />}
          </G>
        </G>
      </Svg>
    </View>
  );
}

/** Leads someone to a well-placed resting face, without needing the camera's picture. */
export function RestGuide({ advice, share }: RestProgress): ReactNode {
  useAnnouncement(ADVICE[advice].call);
  return (
    <View style={[layout.card, styles.card]}>
      <View style={styles.row}>
        <FaceSketch advice={advice} />
        <View accessible role="status" style={layout.fill}>
          <Text variant="strong">{ADVICE[advice].call}</Text>
          <Text variant="small" colour="secondary">
            {ADVICE[advice].detail}
          </Text>
        </View>
      </View>
      <ProgressBar label="Taking the resting face" share={share} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
