import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking, Platform, useWindowDimensions } from 'react-native';
import { getDeviceId, getModel, getVersion } from 'react-native-device-info';
import Haptics from 'react-native-haptic-feedback';
import NativeFaceTracker from '../../../specs/NativeFaceTracker';
import { toast } from '../../utils/toast';
import type { Services } from '../services';
import { WebViewStageHost } from '../stage/WebViewStageHost';
import { createArcoreTracker } from '../tracking/arcoreTracker';
import { createArkitTracker } from '../tracking/arkitTracker';
import { openSql } from './openSql';
import { PhoneCameraView } from './PhoneCameraView';
import { PhoneDateInput } from './PhoneDateInput';
import { phoneFiles } from './phoneFiles';
import { PhoneGradient } from './PhoneGradient';
import { phoneSpeech } from './phoneSpeech';

const HAPTICS = {
  light: 'impactLight',
  firm: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function phoneServices(): Services {
  const ios = Platform.OS === 'ios';
  return {
    tracker: (ios ? createArkitTracker : createArcoreTracker)(NativeFaceTracker),
    CameraView: PhoneCameraView,
    StageHost: WebViewStageHost,
    Gradient: PhoneGradient,
    DateInput: PhoneDateInput,
    openSql,
    files: phoneFiles,
    speech: phoneSpeech,
    useTextScale: () => useWindowDimensions().fontScale,
    haptic: kind => Haptics.trigger(HAPTICS[kind]),
    setKeepAwake: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
    openSettings: () => Linking.openSettings().catch(toast.error),
    device: {
      // The library calls any model newer than itself just "iPhone".
      model: ios ? `${getModel()} (${getDeviceId()})` : getModel(),
      appVersion: getVersion(),
    },
  };
}
