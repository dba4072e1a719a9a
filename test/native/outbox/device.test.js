import * as BackgroundTask from 'expo-background-task';
import { Directory, File, Paths } from 'expo-file-system';
import * as TaskManager from 'expo-task-manager';

import { registerBackgroundSending } from '../../../app/services/device/background-task.js';
import { createFiles } from '../../../app/services/device/files.js';
import { createOutbox } from '../../../app/services/outbox/outbox.js';
import { createServerClients } from '../../support/outbox-fakes/memory-server.js';
import {
  createSampleDraft,
  SAMPLE_CLASS_FIELDS,
} from '../../support/outbox-fakes/sample-report.js';
import { createFakeServices } from '../fakes/index.js';
import { DEFAULT_USER, NOW_MS } from '../support/records.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

// expo-file-system's JavaScript runs on the in-memory native module that the library ships.
describe('the files adapter', () => {
  const files = createFiles();

  it('creates the parent directories of a new file', async () => {
    await files.writeBytes('a/b/photo.jpg', PHOTO_BYTES);
    expect(await files.readBytes('a/b/photo.jpg')).toEqual(PHOTO_BYTES);
  });

  it('replaces the content of a file', async () => {
    await files.writeText('replaced.json', 'first');
    await files.writeText('replaced.json', 'দ্বিতীয়');
    expect(await files.readText('replaced.json')).toBe('দ্বিতীয়');
  });

  describe('after an interrupted write', () => {
    beforeEach(async () => {
      await files.writeText('interrupted/list.json', 'complete');
      const { write } = File.prototype;
      jest.spyOn(File.prototype, 'write').mockImplementation(function writePartially(text) {
        write.call(this, text.slice(0, 2));
        throw new Error('ENOSPC');
      });
      await expect(files.writeText('interrupted/list.json', 'partial')).rejects.toThrow('ENOSPC');
    });

    it('keeps the earlier content', async () => {
      expect(await files.readText('interrupted/list.json')).toBe('complete');
    });

    it('lists no temporary file', async () => {
      expect(await files.listFileNames('interrupted')).toEqual(['list.json']);
    });
  });

  it.each(['getUri', 'getInfo', 'readBytes', 'readText'])(
    'returns null from %s for a missing file',
    async (method) => {
      expect(await files[method]('missing.jpg')).toBeNull();
    },
  );

  it('lists a missing directory as empty', async () => {
    expect(await files.listFileNames('missing')).toEqual([]);
  });

  it('removes a missing file without an error', async () => {
    await expect(files.removePath('missing.jpg')).resolves.toBeUndefined();
  });

  it('keeps cached files in the cache directory', async () => {
    await files.cache.writeBytes('cached.jpg', PHOTO_BYTES);
    expect(await files.cache.getUri('cached.jpg')).toBe(new File(Paths.cache, 'cached.jpg').uri);
  });

  it('returns the size and modification time that eviction needs', async () => {
    await files.cache.writeBytes('sized.jpg', PHOTO_BYTES);
    expect(await files.cache.getInfo('sized.jpg')).toEqual({
      byteCount: 3,
      modifiedAtMs: expect.any(Number),
    });
  });
});

describe("a draft's photo is found and uploaded", () => {
  function startApp({ session, photoCache, reportServer, ...device }) {
    const files = createFiles();
    const sendRequest = async (name, ...parameters) =>
      reportServer.handlers[name](DEFAULT_USER.id, ...parameters);
    const clients = createServerClients({ files, getUid: () => DEFAULT_USER.id, sendRequest });
    const outbox = createOutbox({ ...clients, device: { ...device, files }, session, photoCache });
    return { files, outbox: outbox.getUserOutbox(DEFAULT_USER.id) };
  }

  function moveDocumentDirectory() {
    const newDirectory = new Directory('file:///new-container/document/');
    newDirectory.create({ intermediates: true });
    new Directory(Paths.document, 'outbox').moveSync(newDirectory);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(newDirectory);
  }

  it.each([
    ['an iOS update moves the document directory', moveDocumentDirectory],
    [
      'the system empties the cache directory',
      () => Paths.cache.list().forEach((entry) => entry.delete()),
    ],
  ])('after %s', async (description, changeFileSystem) => {
    const services = createFakeServices({ user: DEFAULT_USER });
    const sourceFile = new File(Paths.cache, 'capture.jpg');
    sourceFile.write(PHOTO_BYTES);
    const draft = await createSampleDraft(startApp(services).outbox, {
      capturedAtMs: NOW_MS,
      photoUri: sourceFile.uri,
    });

    changeFileSystem();
    const { files, outbox } = startApp(services);
    expect(new File(await files.getUri(draft.photoPath)).exists).toBe(true);
    await outbox.submitDraft(draft.id, SAMPLE_CLASS_FIELDS);
    await outbox.sendNow();
    expect([...services.reportServer.photos.values()]).toEqual([PHOTO_BYTES]);
  });
});

describe('the background task', () => {
  const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;

  function registerTask({ status = BackgroundTaskStatus.Available, sendForCurrentUser } = {}) {
    BackgroundTask.getStatusAsync.mockResolvedValue(status);
    return registerBackgroundSending({ outbox: { sendForCurrentUser } });
  }

  const runTask = () => TaskManager.defineTask.mock.calls[0][1]();

  it('is defined synchronously, as a headless launch requires', () => {
    registerTask({ status: BackgroundTaskStatus.Restricted });
    expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
  });

  it('is scheduled under its defined name, with the interval in minutes', async () => {
    await registerTask();
    const [taskName] = TaskManager.defineTask.mock.calls[0];
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 15,
    });
  });

  it('is not scheduled where the system restricts background work', async () => {
    await registerTask({ status: BackgroundTaskStatus.Restricted });
    expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
  });

  it('does not stop the app from starting when scheduling fails', async () => {
    BackgroundTask.registerTaskAsync.mockRejectedValueOnce(new Error('Not configured'));
    expect(await registerTask()).toBe(false);
  });

  it('sends the outbox and reports success', async () => {
    const sendForCurrentUser = jest.fn();
    await registerTask({ sendForCurrentUser });
    expect(await runTask()).toBe(BackgroundTaskResult.Success);
    expect(sendForCurrentUser).toHaveBeenCalledTimes(1);
  });

  it('reports a failure to the system', async () => {
    await registerTask({ sendForCurrentUser: () => Promise.reject(new Error('No session')) });
    expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  });
});
