import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import type { PictureInsets } from '../ui/PictureScreen';

/** The live face in the chosen view mode, as a mirror shows it. */
export function LivePicture(_: { insets: PictureInsets }): ReactNode {
  const { CameraView } = useServices();
  const { status } = useLiveFace();
  const mode = useAppSelector(state => state.view.mode);
  return (
    useIsFocused() &&
    status === 'running' &&
    mode !== 'mask' && <CameraView blurred={mode === 'blurred'} />
  );
}
