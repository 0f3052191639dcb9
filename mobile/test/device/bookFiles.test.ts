import { Directory, File, Paths } from 'expo-file-system';
import { unzip } from 'react-native-zip-archive';
import * as books from '../../src/device/bookFiles';

// The file system is expo-file-system's own in-memory one.
jest.mock('react-native-zip-archive', () => ({ unzip: jest.fn() }));

// Both platforms move a folder to a place that does not exist by renaming it. The in-memory one needs telling.
jest.spyOn(Directory.prototype, 'move').mockImplementation(async function ({ name }) {
  this.rename(name);
});

const HOME = new Directory(Paths.document, 'My App');
const download = jest.spyOn(File, 'createDownloadTask');
const onProgress = jest.fn();
const names = () => new Directory(HOME, 'shelf').list().map(({ name }) => name);
const save = (expected = {}) =>
  books.saveBook({
    localPath: 'loan-abc',
    url: 'https://library.example.org/file',
    headers: { Authorization: 'Bearer token' },
    expected: { size: 3, unpackedSize: 9, md5: 'abc', ...expected },
    signal: new AbortController().signal,
    onProgress,
  });
const arrives = (failure?: Error) =>
  download.mockImplementation((_url, file, options) => ({
    async downloadAsync() {
      file.write('zip');
      Object.defineProperty(file, 'md5', { value: 'abc' });
      options.onProgress({ bytesWritten: 3 });
      if (failure) throw failure;
    },
  }));

beforeEach(async () => {
  HOME.create({ idempotent: true });
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(HOME);
  await books.deleteBooksExcept(() => false);
  arrives();
  jest.mocked(unzip).mockImplementation(async (_archive, target) => {
    const folder = new Directory(`file://${encodeURI(target)}`);
    folder.create();
    new File(folder, 'part #1.html').write('Chapter 1');
    return target;
  });
});

test('a book is fetched with the token, unpacked by plain paths, read, measured and deleted', async () => {
  await save();
  expect(download.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer token' });
  expect(onProgress).toHaveBeenCalledWith(3);
  expect(unzip).toHaveBeenCalledWith(
    '/mock/document/My App/shelf/loan-abc.zip',
    expect.stringMatching(/^\/mock\/document\/My App\/shelf\/loan-abc\.part\/?$/),
  );
  expect(names()).toEqual(['loan-abc']);

  const files = await books.openBookFiles('loan-abc');
  expect(files.folderUrl).toBe('file:///mock/document/My%20App/shelf/loan-abc/');
  expect(await files.url('part #1.html')).toBe(`${files.folderUrl}part%20%231.html`);
  expect(await files.text('part #1.html')).toBe('Chapter 1');
  expect(await books.spaceUsed()).toBe(9);

  new File(HOME, 'shelf', 'loan-abc.cover').write('picture');
  expect(await books.savedBooks()).toEqual(['loan-abc']);
  expect(await books.savedCoverUri('loan-abc')).toMatch(/loan-abc\.cover$/);
  await books.deleteBooksExcept((path) => path === 'loan-abc');
  expect(names()).toHaveLength(2);
  await books.deleteBooksExcept(() => false);
  expect(names()).toEqual([]);
});

test.each([{ size: 4 }, { md5: 'other' }])('a download that should have had %j leaves nothing', async (expected) => {
  await expect(save(expected)).rejects.toThrow('damaged');
  expect(names()).toEqual([]);
});

test('a lost connection or a disk that fills while unpacking leaves nothing', async () => {
  const unpack = jest.mocked(unzip).getMockImplementation();
  jest.mocked(unzip).mockImplementation(async (...paths) => {
    await unpack(...paths);
    throw new Error('No space');
  });
  await expect(save()).rejects.toThrow('No space');
  expect(names()).toEqual([]);

  arrives(new Error('Connection lost'));
  await expect(save()).rejects.toThrow('Connection lost');
  expect(names()).toEqual([]);
});
