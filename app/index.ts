import { registerRootComponent } from 'expo';
import './global.css';
import '@/lib/zodSetup';
import '@/lib/i18n';
import '@/lib/offlineShell';
import '@/lib/background/backgroundTask';
import { App } from '@/App';

registerRootComponent(App);
