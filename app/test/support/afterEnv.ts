import { onlineManager } from '@tanstack/react-query';
import '@/lib/i18n';

onlineManager.setOnline(false);
