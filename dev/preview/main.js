import {createRoot} from 'react-dom/client';
import {App} from '../../App.js';
import {labelDialogs} from './dialogLabels.js';
import {createPreviewServices} from './services.js';

const MAX_UNFRAMED_WIDTH = 900;

const root = createRoot(document.getElementById('root'));

if (window.innerWidth > MAX_UNFRAMED_WIDTH) {
  // An iframe gives the app a phone-sized window, which sheets also measure.
  root.render(<iframe className="phone-frame" src="/" title="Threefold" />);
} else {
  const services = createPreviewServices();
  // Lets a developer or a test drive the stand-ins from the console.
  window.threefoldServices = services;
  labelDialogs();
  root.render(
    <App apiUrl={`${window.location.origin}/api`} services={services} />,
  );
}
