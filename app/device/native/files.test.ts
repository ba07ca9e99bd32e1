import { mkdir } from '@dr.pogodin/react-native-fs';
import { Platform, Share } from 'react-native';
import AndroidShare from 'react-native-share';
import { files } from './files';
import { sharing } from './sharing';

/** Maps an absolute path to a file's text, or to null for a directory. */
const mockEntries = new Map<string, string | null>();

jest.mock('react-native-share', () => ({ open: jest.fn() }));

// Like the library, this mock fails on a missing path and creates no parent directory on a write.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { basename, dirname } = jest.requireActual('node:path').posix;

  function readEntry(path: string) {
    const entry = mockEntries.get(path);
    if (entry === undefined) throw new Error(`ENOENT: ${path}`);
    return entry;
  }
  async function writeFile(path: string, text: string | null) {
    readEntry(dirname(path));
    mockEntries.set(path, text);
  }
  return {
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    writeFile,
    exists: async (path: string) => mockEntries.has(path),
    copyFile: async (source: string, target: string) => writeFile(target, readEntry(source)),
    mkdir: jest.fn(async (path: string) => {
      for (let directory = path; directory !== '/'; directory = dirname(directory)) mockEntries.set(directory, null);
    }),
    async moveFile(source: string, target: string) {
      await writeFile(target, readEntry(source));
      mockEntries.delete(source);
    },
    async unlink(path: string) {
      readEntry(path);
      for (const key of mockEntries.keys()) if (`${key}/`.startsWith(`${path}/`)) mockEntries.delete(key);
    },
    async readDir(directory: string) {
      readEntry(directory);
      return [...mockEntries]
        .filter(([path]) => dirname(path) === directory)
        .map(([path, text]) => ({
          name: basename(path),
          size: text?.length,
          mtime: new Date('2026-11-19T10:00:00Z'),
          isFile: () => text !== null,
        }));
    },
  };
});

const builtInShare = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

function getFileTexts() {
  return Object.fromEntries([...mockEntries].filter(([, text]) => text !== null));
}

beforeEach(() => {
  mockEntries.clear();
  jest.clearAllMocks();
});

describe('files', () => {
  test('writing creates the missing directories', async () => {
    await files.writeFile('exports/7/sales.csv', 'Caffè');

    expect(getFileTexts()).toEqual({ '/documents/files/exports/7/sales.csv': 'Caffè' });
  });

  test('the storage directory is excluded from backups', async () => {
    await files.writeFile('exports/sales.csv', 'a');

    expect(mkdir).toHaveBeenCalledWith('/documents/files', { NSURLIsExcludedFromBackupKey: true });
  });

  test('a listing has files and no directories', async () => {
    await files.writeFile('exports/sales.csv', 'abc');
    await files.writeFile('exports/7/stock.csv', 'a');

    expect(await files.listFileNames('exports')).toEqual(['sales.csv']);
  });

  test('a missing directory has an empty listing', async () => {
    expect(await files.listFileNames('exports')).toEqual([]);
  });

  test('moving creates the target directory', async () => {
    await files.writeFile('sales.csv', 'a');

    await files.moveFile('sales.csv', 'November/sales.csv');

    expect(getFileTexts()).toEqual({ '/documents/files/November/sales.csv': 'a' });
  });

  test('moving onto an existing file fails and keeps both', async () => {
    await files.writeFile('a.csv', 'a');
    await files.writeFile('b.csv', 'b');

    await expect(files.moveFile('a.csv', 'b.csv')).rejects.toThrow('already exists');
    expect(getFileTexts()).toEqual({ '/documents/files/a.csv': 'a', '/documents/files/b.csv': 'b' });
  });

  test('moving a file onto itself keeps it', async () => {
    await files.writeFile('a.csv', 'a');

    await files.moveFile('a.csv', 'a.csv');

    expect(getFileTexts()).toEqual({ '/documents/files/a.csv': 'a' });
  });

  test('deleting removes the file', async () => {
    await files.writeFile('a.csv', 'a');

    await files.deleteFile('a.csv');

    expect(getFileTexts()).toEqual({});
  });

  test('deleting a missing file succeeds', async () => {
    await expect(files.deleteFile('a.csv')).resolves.toBeUndefined();
  });

  test.each(['../a.csv', 'sales 10:30.csv'])('the path "%s" is refused', async (path) => {
    await expect(files.writeFile(path, 'a')).rejects.toThrow('path must not contain');
  });
});

describe('sharing', () => {
  const PATH = 'exports/Caffè #1 50%.csv';
  const ESCAPED_NAME = 'Caff%C3%A8%20%231%2050%25.csv';

  beforeEach(() => files.writeFile(PATH, 'a'));

  if (Platform.OS === 'ios') {
    test('the file itself is attached by its escaped URL', async () => {
      await sharing.shareFile(PATH);

      expect(builtInShare).toHaveBeenCalledWith({ url: `file:///documents/files/exports/${ESCAPED_NAME}` });
    });
  } else {
    test('the cache copy is attached by its escaped URL', async () => {
      await sharing.shareFile(PATH);

      expect(AndroidShare.open).toHaveBeenCalledWith({
        url: `file:///caches/share/${ESCAPED_NAME}`,
        type: 'text/csv',
        failOnCancel: false,
      });
    });

    test('the cache copy has the current text and outlives the share sheet', async () => {
      await sharing.shareFile(PATH);
      await files.writeFile(PATH, 'b');

      await sharing.shareFile(PATH);

      expect(mockEntries.get('/caches/share/Caffè #1 50%.csv')).toBe('b');
    });
  }

  test('sharing a missing file fails', async () => {
    await expect(sharing.shareFile('missing.csv')).rejects.toThrow('missing.csv');
  });

  test('deleting the temporary copies leaves only the export', async () => {
    await sharing.shareFile(PATH);

    await sharing.deleteTemporaryCopies();

    expect(getFileTexts()).toEqual({ [`/documents/files/${PATH}`]: 'a' });
  });

  test('text is shared as a message', async () => {
    await sharing.shareText('Feed key');

    expect(builtInShare).toHaveBeenCalledWith({ message: 'Feed key' });
  });
});
