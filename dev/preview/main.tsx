import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/app';
import {i18n} from '../../src/shared/i18n';
import {navigationRef} from '../../src/shared/navigation';
import {createBrowserServices} from './services';

const apiUrl = import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8080';

const iconFont = new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`);
document.fonts.add(await iconFont.load());

// End-to-end tests open screens and switch the language through these.
Object.assign(window, {i18n, navigationRef});

createRoot(document.getElementById('root')!).render(
  <App services={createBrowserServices(apiUrl)} />,
);
