// A listener as the stand-in's faults leave it. Its messages keep their order, whatever holds them up.

/** `listener` also has `accept()`, which sends the headers alone, and `cut()`, which breaks the connection. */
export function faultyListener(listener, currentFault) {
  let waiting = [];
  let timer;

  function flush() {
    clearTimeout(timer);
    const { stream } = currentFault() ?? {};
    if (stream === 'buffered') return listener.accept();
    while (waiting.length > 0) {
      const wait = waiting[0].due - performance.now();
      if (wait > 0) {
        timer = setTimeout(flush, wait).unref();
        return;
      }
      const { bytes } = waiting.shift();
      if (stream !== 'cut') {
        listener.write(bytes);
        continue;
      }
      listener.write(bytes.subarray(0, bytes.length / 2));
      listener.cut();
      waiting = [];
    }
  }

  return {
    write(bytes) {
      waiting.push({ bytes, due: performance.now() + (currentFault()?.delayMs ?? 0) });
      flush();
    },
    flush,
    end() {
      waiting = [];
      listener.end();
    },
  };
}
