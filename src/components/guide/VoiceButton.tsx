import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/slices/preferences';
import { IconButton } from '../ui/IconButton';

export function VoiceButton(): ReactNode {
  const { speech } = useServices();
  const dispatch = useAppDispatch();
  const muted = useAppSelector(state => state.preferences.voiceMuted);
  function toggle(): void {
    speech.stop();
    dispatch(preferencesChanged({ voiceMuted: !muted }));
  }
  return (
    <IconButton
      glass
      icon={muted ? 'volume-off' : 'volume-high'}
      label={muted ? 'Turn the voice on' : 'Turn the voice off'}
      onPress={toggle}
    />
  );
}
