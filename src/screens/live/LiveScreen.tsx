import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { CaptureGate } from '../../components/capture/CaptureGate';
import { FaceHint } from '../../components/capture/FaceHint';
import { LivePicture } from '../../components/capture/LivePicture';
import { ViewModeSwitch } from '../../components/capture/ViewModeSwitch';
import { ActiveSubjectPill } from '../../components/subject/ActiveSubjectPill';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import type { IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { OnPicture } from '../../components/ui/OnPicture';
import { PictureScreen } from '../../components/ui/PictureScreen';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useShortScreen } from '../../hooks/useShortScreen';
import { useAppSelector } from '../../store/hooks';
import { PreviewBar } from './PreviewBar';
import { Welcome } from './Welcome';

export function LiveScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { status } = useLiveFace();
  const welcomed = useAppSelector(state => state.preferences.welcomed);
  const subjectId = useAppSelector(state => state.activeSubject.id);
  const short = useShortScreen();
  const roomy = useWindowDimensions().width >= 380;
  const icon = (name: IconName): IconName | undefined => (roomy ? name : undefined);
  const readOnly = status === 'unsupported' || status === 'denied';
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
    >
      {!welcomed && <Welcome />}
      {(welcomed || status !== 'undetermined') && (
        <CaptureGate canRetake subjectId={subjectId}>
          <OnPicture>
            <PreviewBar />
          </OnPicture>
        </CaptureGate>
      )}
      <OnPicture when={short}>
        <ButtonRow>
          <Button
            icon={icon('drama-masks')}
            label="Mask"
            aria-label="Mask settings"
            grow={1}
            onPress={() => navigate('MaskSettings')}
          />
          <Button
            kind={readOnly || status === 'undetermined' ? 'quiet' : 'main'}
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
      </OnPicture>
    </PictureScreen>
  );
}
