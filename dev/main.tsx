import '../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { browserDevice } from './browserDevice';
import { createBrowserStorage } from './createBrowserStorage';
import { labelSheetDialogs } from './labelSheetDialogs';

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root"');
}

const storage = createBrowserStorage(
  new URLSearchParams(window.location.search).has('sample'),
);

labelSheetDialogs();
createRoot(container).render(<App storage={storage} device={browserDevice} />);
