import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CaptureGate } from '../../components/capture/CaptureGate';
import { FaceHint } from '../../components/capture/FaceHint';
import { LivePicture } from '../../components/capture/LivePicture';
import { ViewModeSwitch } from '../../components/capture/ViewModeSwitch';
import { ActiveSubjectPill } from '../../components/subject/ActiveSubjectPill';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import type { IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { PictureScreen } from '../../components/ui/PictureScreen';
import { Spanning } from '../../components/ui/Spanning';
import { size } from '../../config/theme';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useTextRoom } from '../../hooks/useTextScale';
import { useAppSelector } from '../../store/hooks';
import { PreviewBar } from './PreviewBar';
import { Welcome } from './Welcome';

export function LiveScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { status } = useLiveFace();
  const welcomed = useAppSelector(state => state.preferences.welcomed);
  const subjectId = useAppSelector(state => state.activeSubject.id);
  const roomy = useTextRoom() >= 380;
  const icon = (name: IconName): IconName | undefined => (roomy ? name : undefined);
  const mustAsk = status === 'undetermined';
  const readOnly = status === 'unsupported' || status === 'denied';
  const actions = (
    <Spanning points={236}>
      <ButtonRow>
        <Button
          icon={icon('drama-masks')}
          label="Mask"
          aria-label="Mask settings"
          grow={1}
          onPress={() => navigate('MaskSettings')}
        />
        <Button
          kind={readOnly || mustAsk ? 'quiet' : 'main'}
          icon={icon('record-circle')}
          label="Record"
          grow={2}
          disabled={readOnly}
          onPress={() => navigate('Record')}
        />
        <Button
          icon={icon('flower-tulip-outline')}
          label="Practise"
          grow={1}
          disabled={readOnly}
          onPress={() => navigate('Practice')}
        />
      </ButtonRow>
    </Spanning>
  );

  return (
    <PictureScreen
      picture={insets => <LivePicture insets={insets} />}
      top={
        <>
          <Header
            title="Mimetry"
            leading="root"
            actions={
              <>
                <ActiveSubjectPill />
                <IconButton
                  glass
                  icon="information-outline"
                  label="About"
                  onPress={() => navigate('About')}
                />
              </>
            }
          />
          {!readOnly && <ViewModeSwitch />}
        </>
      }
      middle={<FaceHint />}
      minClearHeight={mustAsk ? size.chip : undefined}
      // Until the camera has been asked for, that button is the one to keep in view.
      footer={!mustAsk && actions}
    >
      {!welcomed && <Welcome />}
      {(welcomed || !mustAsk) && (
        <CaptureGate canRetake subjectId={subjectId}>
          <PreviewBar />
        </CaptureGate>
      )}

      {mustAsk && actions}
    </PictureScreen>
  );
}
