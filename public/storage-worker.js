/**
 * Writes the browser's private files (OPFS). Only a worker gets sync access handles, and only what is
 * flushed through one survives a closed tab. The page's end is src/device/files/opfs.web.ts.
 */

/** The worker of a page that was just reloaded can keep its lock for a moment. */
const LOCK_WAIT_MS = 5000;
const LOCK_POLL_MS = 25;
const COPY_BYTES = 8_388_608;

async function onceUnlocked(attempt) {
  for (const deadline = performance.now() + LOCK_WAIT_MS; ;) {
    try {
      return await attempt();
    } catch (error) {
      if (error.name !== 'NoModificationAllowedError' || performance.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, LOCK_POLL_MS));
    }
  }
}

async function lock(directory, name, create) {
  const file = await directory.getFileHandle(name, { create });
  return onceUnlocked(() => file.createSyncAccessHandle());
}

async function withLock(directory, name, create, work) {
  const access = await lock(directory, name, create);
  try {
    await work(access);
  } finally {
    access.close();
  }
}

function store(access, bytes, at) {
  // Chromium reports a full disk through the count as well as by throwing.
  if (access.write(bytes, { at }) !== bytes.byteLength) throw new Error('The browser is out of space.');
  access.flush();
}

const describe = (error) =>
  error.name === 'QuotaExceededError' ? 'The browser is out of space.' : error.message;

const actions = {
  put: (directory, { name, bytes }) =>
    withLock(directory, name, true, (access) => {
      access.truncate(0);
      store(access, bytes, 0);
    }),

  write: (directory, { name, offset, bytes }) =>
    withLock(directory, name, false, (access) => store(access, bytes, offset)),

  /** Several times quicker than passing the bytes through the page. */
  copy: (directory, { name, offset, part }) =>
    withLock(directory, part.name, false, (source) =>
      withLock(directory, name, false, (access) => {
        const buffer = new Uint8Array(Math.min(COPY_BYTES, part.length));
        for (let done = 0; done < part.length; done += buffer.length) {
          const bytes = buffer.subarray(0, part.length - done);
          source.read(bytes, { at: part.offset + done });
          store(access, bytes, offset + done);
        }
      }),
    ),

  async remove(directory, { name }) {
    try {
      await onceUnlocked(() => directory.removeEntry(name));
    } catch (error) {
      if (error.name !== 'NotFoundError') throw error;
    }
  },

  /**
   * Appends each block of samples from `blocks` and then passes it on to `events`, so that a busy page
   * delays the meter and never the audio. A null block, or any message from the page, closes the file.
   */
  async append(directory, { name, blocks, events }) {
    const access = await lock(directory, name, false);
    let end = access.getSize();
    const close = (outcome) => {
      blocks.onmessage = events.onmessage = null;
      blocks.close();
      access.close();
      events.postMessage(outcome);
    };
    events.onmessage = () => close('closed');
    blocks.onmessage = ({ data: block }) => {
      if (!block) return close('closed');
      try {
        store(access, block, end);
        end += block.byteLength;
        events.postMessage(block, [block.buffer]);
      } catch {
        close('write-failed');
      }
    };
  },
};

async function serve({ action, folder, reply, ...request }) {
  try {
    const root = await navigator.storage.getDirectory();
    await actions[action](await root.getDirectoryHandle(folder, { create: true }), request);
    reply.postMessage(null);
  } catch (error) {
    reply.postMessage(describe(error));
  }
}

let queue = Promise.resolve();
self.onmessage = ({ data }) => {
  queue = queue.then(() => serve(data));
};
