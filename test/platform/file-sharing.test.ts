import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteTransferFiles, deviceFileSharing } from '../../src/platform/file-sharing';
import { simulateDevice } from './simulate-device';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(deleteTransferFiles);

function listFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

async function* generateChunks() {
  yield 'reps,note\n';
  yield '8,größer\n';
}

function shareCsv({ name = 'workouts.csv', chunks = generateChunks() } = {}) {
  return deviceFileSharing.shareFile({ name, mimeType: 'text/csv', chunks });
}

function simulatePickedDocument(text) {
  const file = new File(Paths.document, 'picked.json');
  file.write(text);
  const assets = [{ name: 'backup.json', uri: file.uri }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return file;
}

describe('shareFile', () => {
  it('shares one file that holds every chunk in order', async () => {
    await shareCsv();

    const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
    expect(await new File(uri).text()).toBe('reps,note\n8,größer\n');
    expect(options).toEqual({ mimeType: 'text/csv' });
  });

  it('deletes the export when the iOS share sheet closes', async () => {
    simulateDevice('iphone');

    await shareCsv();

    expect(listFileNames()).toEqual([]);
  });

  it('keeps only the latest export on Android', async () => {
    await shareCsv({ name: 'first.csv' });

    await shareCsv({ name: 'second.csv' });

    expect(listFileNames()).toEqual(['second.csv']);
  });

  it('deletes a partial export when reading a chunk fails', async () => {
    async function* generateFailingChunks() {
      yield 'reps,note\n';
      throw new Error('Query failed');
    }

    await expect(shareCsv({ chunks: generateFailingChunks() })).rejects.toThrow('Query failed');

    expect(listFileNames()).toEqual([]);
  });
});

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFileSharing.pickFile()).toBeNull();
  });

  it.each(['android-phone', 'iphone'])('reads the picked document on an %s', async (deviceType) => {
    simulateDevice(deviceType);
    simulatePickedDocument('{"a":1}');

    const pickedFile = await deviceFileSharing.pickFile();

    expect(pickedFile).toMatchObject({ name: 'backup.json', sizeBytes: 7 });
    expect(await pickedFile!.readText()).toBe('{"a":1}');
  });

  it('reads characters that span two chunks of a large document', async () => {
    const text = '重'.repeat(400_000);
    simulatePickedDocument(text);

    const pickedFile = await deviceFileSharing.pickFile();

    expect(await pickedFile!.readText()).toBe(text);
  });

  it("keeps the user's own document on Android", async () => {
    const document = simulatePickedDocument('{}');

    await (await deviceFileSharing.pickFile())!.readText();

    expect(document.exists).toBe(true);
  });

  it("deletes the iOS picker's copy after reading it", async () => {
    simulateDevice('iphone');
    const copy = simulatePickedDocument('{}');

    await (await deviceFileSharing.pickFile())!.readText();

    expect(copy.exists).toBe(false);
    expect(listFileNames()).toEqual([]);
  });
});
