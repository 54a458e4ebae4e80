import { registerRootComponent } from 'expo';
import './global.css';
import '@/lib/zodSetup';
import '@/lib/i18n';
import '@/lib/offlineShell';
import '@/lib/notifier/answers';
import '@/lib/background/backgroundTask';
import { App } from '@/App';

registerRootComponent(App);
