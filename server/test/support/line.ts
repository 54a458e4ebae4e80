import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A line to the test's own server or database at `url`. It can be cut at once, when `cutAt` is next sent, or
 * when `bytesLeft` have passed either way. While `isSilent`, it stays open and carries nothing.
 */
export async function lineTo(url) {
  const target = new URL(url);
  const sockets = new Set();
  const line = {
    isDown: false,
    isSilent: false,
    cutAt: undefined,
    bytesLeft: Infinity,
    cut: () => sockets.forEach((socket) => socket.destroy()),
  };
  function carry(from, to) {
    sockets.add(from.on('error', () => {}));
    from.on('close', () => to.end());
    from.on('data', (data) => {
      if (line.cutAt && data.includes(line.cutAt)) return line.cut();
      if (line.isSilent) return;
      to.write(data.subarray(0, Math.max(0, line.bytesLeft)));
      line.bytesLeft -= data.length;
      if (line.bytesLeft < 0) line.cut();
    });
  }
  const listener = createServer((near) => {
    if (line.isDown) return near.destroy();
    const far = connect(Number(target.port || 5432), target.hostname);
    carry(near, far);
    carry(far, near);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const relayed = Object.assign(new URL(url), { host: `127.0.0.1:${listener.address().port}` });
  return Object.assign(line, { url: relayed.href.replace(/\/$/, ''), close: () => listener.close() });
}
