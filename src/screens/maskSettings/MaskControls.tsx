import type { ReactNode } from 'react';
import { ChipGroup, type Option } from '../../components/ui/ChipGroup';
import { Text } from '../../components/ui/Text';
import { AVATARS, BACKGROUNDS } from '../../config/avatars';
import { EYE_COLOURS, SKIN_TINTS, avatarOf } from '../../config/mask';
import type { Region } from '../../domain/locations';
import { MIRROR_MODE_NAMES } from '../../domain/mirror';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { avatarChosen, highlightToggled, maskChanged } from '../../store/slices/mask';
import type { MaskStyle } from '../../types/model/mask';
import { Swatches } from './Swatches';
import { THUMBNAILS } from './thumbnails';

function optionsOf<Value extends string>(names: Record<Value, string>): Option<Value>[] {
  return (Object.keys(names) as Value[]).map(value => ({ value, label: names[value] }));
}

const STYLES = optionsOf<MaskStyle>({
  avatar: 'Realistic avatar',
  solid: 'Solid',
  wireframe: 'Wireframe',
});
const MIRROR_MODES = optionsOf(MIRROR_MODE_NAMES);
const HIGHLIGHTS = optionsOf<Region>({
  brow: 'Brow',
  eyes: 'Eyes',
  cheeks: 'Cheeks',
  nose: 'Nose',
  mouth: 'Mouth',
  jaw: 'Jaw',
});
const AVATAR_TILES = AVATARS.map(({ id, label, skinColour }) => {
  return { value: id, label, colour: skinColour, picture: THUMBNAILS[id] };
});
const BACKGROUND_TILES = BACKGROUNDS.map(({ id, label, colour }) => {
  return { value: id, label, colour, picture: THUMBNAILS[id] };
});

export function MaskControls(): ReactNode {
  const dispatch = useAppDispatch();
  const mask = useAppSelector(state => state.mask);
  const avatar = avatarOf(mask.avatarId);
  return (
    <>
      <ChipGroup
        label="Style"
        options={STYLES}
        value={mask.style}
        onChoose={style => dispatch(maskChanged({ style }))}
      />
      <Swatches
        label="Avatar"
        shape="tile"
        options={AVATAR_TILES}
        value={mask.avatarId}
        onChoose={id => dispatch(avatarChosen(id))}
      />
      <Swatches
        label="Skin tint"
        shape="disc"
        options={[{ value: avatar.skinColour, label: 'Avatar’s own skin' }, ...SKIN_TINTS]}
        value={mask.skinTint}
        onChoose={skinTint => dispatch(maskChanged({ skinTint }))}
      />
      {mask.eyeColour !== null && (
        <Swatches
          label="Eye colour"
          shape="disc"
          options={[{ value: avatar.eyeColour, label: 'Avatar’s own eyes' }, ...EYE_COLOURS]}
          value={mask.eyeColour}
          onChoose={eyeColour => dispatch(maskChanged({ eyeColour }))}
        />
      )}
      <ChipGroup
        label="Mirror mode"
        options={MIRROR_MODES}
        value={mask.mirrorMode}
        onChoose={mirrorMode => dispatch(maskChanged({ mirrorMode }))}
      />
      <Text variant="caption" colour="secondary">
        Left and right are the person’s own. Only the picture changes: recordings always keep both
        sides as they moved.
      </Text>
      <ChipGroup
        label="Highlight"
        options={HIGHLIGHTS}
        value={mask.highlightedRegions}
        onChoose={region => dispatch(highlightToggled(region))}
      />
      <Swatches
        label="Background"
        shape="tile"
        options={BACKGROUND_TILES}
        value={mask.backgroundId}
        onChoose={backgroundId => dispatch(maskChanged({ backgroundId }))}
      />
    </>
  );
}
