import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBrowserDevice } from './device';
import { Notice } from './Notice';
import { becomeOnlyTab } from './only-tab';
import { followBrowserFontSize } from './text-size';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no #root.');
const root = createRoot(container);

if (window.isSecureContext) {
  // As on a device, every font is there from the start, so nothing needs the network later.
  document.fonts.forEach((font) => void font.load());
  followBrowserFontSize();
  await becomeOnlyTab(() =>
    root.render(
      <Notice title="The scorebook is open in another tab">
        Close that tab, and this one will carry on by itself.
      </Notice>,
    ),
  );
  root.render(<App device={createBrowserDevice()} />);
} else {
  root.render(
    <Notice title="This address cannot store games">
      Browsers keep a database only for localhost and HTTPS. Open the app at one of those.
    </Notice>,
  );
}
