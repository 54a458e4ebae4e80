import { onlineManager, timeoutManager } from '@tanstack/react-query';
import '@/lib/i18n';

onlineManager.setOnline(false);

// The cache's five-minute clean-up timers must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
