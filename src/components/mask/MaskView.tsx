import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, textGrowth } from '../../config/theme';
import type { Region } from '../../domain/locations';
import { HIDDEN_SIDE, MIRROR_MODE_NAMES } from '../../domain/mirror';
import type { Orbit } from '../../domain/orbit';
import { useCell } from '../../hooks/useCell';
import { useServices } from '../../hooks/useServices';
import { useStageLink } from '../../hooks/useStageLink';
import { TextLimit } from '../../hooks/useTextScale';
import type { StageHostHandle } from '../../services/services';
import type { FrameFeed } from '../../services/tracking/faceTracker';
import { useAppSelector } from '../../store/hooks';
import type { Facing, MirrorMode } from '../../types/model/mask';
import type { StageInsets, StageLook } from '../../types/stage';
import type { Cell } from '../../utils/cell';
import { Badge } from '../ui/Badge';
import { layout } from '../ui/layout';
import { Pinned } from '../ui/Pinned';
import { SideLabels } from './SideLabels';
import { StageCover } from './StageCover';
import { StageFailure } from './StageFailure';

interface Props extends Partial<Pick<StageLook, 'headStill' | 'heatFrom' | 'insets'>> {
  feed: FrameFeed;
  facing: Facing;
  /** In place of the saved setting, so "off" draws raw values. */
  mirrorMode?: MirrorMode;
  /** In place of the saved setting. */
  highlightedRegions?: readonly Region[];
  orbit?: Cell<Orbit>;
  /** For a picture so narrow that labels at half height would cover the cheeks. */
  labelsAt?: 'bottom';
  /** The wait for the mask is over, whether it was drawn or could not be. */
  onShown?(): void;
}

const NO_INSETS: StageInsets = { top: 0, bottom: 0 };

const DESCRIPTIONS: Record<Facing, string> = {
  mirror: '3D mask, as in a mirror',
  viewer: '3D mask, facing you',
};

/** The mask with the saved settings, its side labels and its mirror badge. It fills its parent. */
export function MaskView(props: Props): ReactNode {
  const { StageHost } = useServices();
  const saved = useAppSelector(state => state.mask);
  const { feed, facing, orbit, insets = NO_INSETS, mirrorMode = saved.mirrorMode } = props;
  const host = useRef<StageHostHandle>(null);
  const link = useStageLink(host, feed, orbit);
  const status = useCell(link.status);
  const pageNumber = useCell(link.pageNumber);

  // The link passes a look on only if it differs from the last.
  useEffect(() => {
    const look: StageLook = {
      style: saved.style,
      avatarId: saved.avatarId,
      skinTint: saved.skinTint,
      eyeColour: saved.eyeColour,
      backgroundId: saved.backgroundId,
      highlightedRegions: props.highlightedRegions ?? saved.highlightedRegions,
      hiddenSide: HIDDEN_SIDE[mirrorMode] ?? null,
      headStill: props.headStill ?? false,
      heatFrom: props.heatFrom ?? null,
      facing,
      insets,
    };
    link.setLook(look, mirrorMode);
  });

  const reportShown = useEffectEvent(() => props.onShown?.());
  useEffect(() => {
    if (status !== 'loading') {
      reportShown();
    }
  }, [status]);

  if (status === 'failed') {
    return (
      <Pinned>
        <StageFailure insets={insets} onRetry={link.restart} />
      </Pinned>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <View
        accessible
        role="img"
        aria-label={DESCRIPTIONS[facing]}
        aria-busy={status === 'loading'}
        style={layout.fill}
      >
        <View aria-hidden style={layout.fill}>
          <StageHost key={pageNumber} ref={host} onMessage={link.onMessage} onGone={link.onGone} />
          <StageCover
            backgroundId={saved.backgroundId}
            insets={insets}
            shown={status === 'loading'}
          />
        </View>
      </View>
      <SideLabels facing={facing} insets={insets} orbit={orbit} at={props.labelsAt} />
      {mirrorMode !== 'off' && (
        <TextLimit value={textGrowth.overFace}>
          <Badge
            glass
            icon="flip-horizontal"
            accessible
            role="status"
            aria-label={`Mirror mode: ${MIRROR_MODE_NAMES[mirrorMode]}`}
            label={MIRROR_MODE_NAMES[mirrorMode]}
            style={[styles.badge, { top: insets.top + space.xs }]}
          />
        </TextLimit>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  badge: { position: 'absolute', left: space.sm },
});
