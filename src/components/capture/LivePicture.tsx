import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { MaskView } from '../mask/MaskView';
import { SideLabels } from '../mask/SideLabels';
import type { PictureInsets } from '../ui/PictureScreen';

/** The live face in the chosen view mode, as a mirror shows it. */
export function LivePicture({ insets }: { insets: PictureInsets }): ReactNode {
  const { CameraView } = useServices();
  const { feed, status } = useLiveFace();
  const mode = useAppSelector(state => state.view.mode);
  const focused = useIsFocused();

  if (mode === 'mask') {
    return <MaskView feed={feed} facing="mirror" insets={insets} />;
  }
  return (
    focused &&
    status === 'running' && (
      <>
        <CameraView blurred={mode === 'blurred'} />
        <SideLabels facing="mirror" insets={insets} />
      </>
    )
  );
}
