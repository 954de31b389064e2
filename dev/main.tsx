import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { version } from '../package.json';
import type { Services } from '../src/services/services';
import { messageOf } from '../src/utils/errors';
import { BlankStageHost } from './adapters/BlankStageHost';
import { BrowserDateInput } from './adapters/BrowserDateInput';
import { browserFiles } from './adapters/browserFiles';
import { browserSpeech } from './adapters/browserSpeech';
import { setBrowserTextScale, useBrowserTextScale } from './adapters/browserTextScale';
import { CssGradient } from './adapters/CssGradient';
import { IframeStageHost } from './adapters/IframeStageHost';
import { setKeepAwake } from './adapters/keepAwake';
import { openStorage } from './adapters/storage';
import { loadFace, query, type Face } from './face';
import { Panel } from './Panel';

function browserServices(face: Required<Face>): Services {
  return {
    ...face,
    StageHost: query.get('stage') === 'none' ? BlankStageHost : IframeStageHost,
    Gradient: CssGradient,
    DateInput: BrowserDateInput,
    openSql: openStorage,
    files: browserFiles,
    speech: browserSpeech,
    useTextScale: useBrowserTextScale,
    haptic() {},
    setKeepAwake,
    device: { model: 'Browser', appVersion: version },
  };
}

if (query.has('text')) {
  setBrowserTextScale(Number(query.get('text')));
}

// As on a phone, tabs that are not in front leave the screen altogether.
enableScreens();

// react-native-web draws a list's next rows when the browser is idle, which a busy one never is.
const whenIdle = window.requestIdleCallback;
window.requestIdleCallback = work => whenIdle(work, { timeout: 50 });

const app = createRoot(document.getElementById('app')!);
const aside = Object.assign(document.createElement('aside'), { id: 'panel' });
createRoot(document.documentElement.appendChild(aside)).render(<Panel />);

loadFace().then(
  face => app.render(<App services={browserServices(face)} />),
  cause => app.render(<p>{messageOf(cause)}</p>),
);
