import { FONTS } from '@/assets/fonts';

if (!__DEV__) {
  const files = document.querySelectorAll<HTMLScriptElement | HTMLLinkElement>(
    'script[src], link[rel=stylesheet]',
  );
  const paths = [
    '/',
    ...Object.values(FONTS),
    ...[...files].map((file) => ('src' in file ? file.src : file.href)),
  ];
  void navigator.serviceWorker.register('/offline-shell.js');
  void navigator.serviceWorker.ready.then(({ active }) =>
    active?.postMessage(paths.map((path) => new URL(String(path), location.origin).href)),
  );
}
