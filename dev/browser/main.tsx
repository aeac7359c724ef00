import './setReactNativeVersion';
import './page.css';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {browserServices} from './services';

createRoot(document.getElementById('root')!).render(
  <App services={browserServices} />,
);
