import { registerRootComponent } from 'expo';
import './global.css';
import '@/lib/zodSetup';
import '@/lib/i18n';
import '@/lib/offlineShell';
import { App } from '@/App';

registerRootComponent(App);
