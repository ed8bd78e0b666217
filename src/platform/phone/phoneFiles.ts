import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  isKnownType,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { fromUint8Array, toUint8Array } from 'js-base64';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { FileAccess, FileType, OutgoingFile, PickedFile } from '../../ports/files';

const OUTGOING_DIRECTORY = `${CachesDirectoryPath}/outgoing`;
/** The type that Android gives a file whose extension it does not know. */
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

export function createPhoneFiles(): FileAccess {
  // A receiving app may read a file long after the share sheet has closed, so shared files are
  // deleted at the next launch. The system empties the cache directory if that fails.
  const cleanup = Promise.allSettled([deleteDirectory(OUTGOING_DIRECTORY)]);
  let fileCount = 0;
  return {
    pickFile,
    async createFile(name, mimeType) {
      await cleanup;
      return createOutgoingFile(`${OUTGOING_DIRECTORY}/${fileCount++}`, name, mimeType);
    },
  };
}

async function pickFile(fileType: FileType): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size }] = await pick({ type: listPickerTypes(fileType) });
    return {
      name: name ?? '',
      // Some Android document providers report no size.
      byteCount: size ?? (await readLocalCopy(uri, stat)).size,
      readBytes: async () =>
        toUint8Array(await readLocalCopy(uri, (path) => readFile(path, 'base64'))),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** Android filters by MIME type, and iOS by uniform type identifier. */
function listPickerTypes({ mimeTypes, extensions }: FileType): string[] {
  if (Platform.OS === 'android') return [...mimeTypes, UNKNOWN_MIME_TYPE];
  return extensions.map(
    (extension) =>
      isKnownType({ kind: 'extension', value: extension.slice(1) }).UTType ?? types.allFiles,
  );
}

/** A picked `uri` may belong to another app or to a cloud drive, and has no path until copied. */
async function readLocalCopy<Result>(
  uri: string,
  readPath: (path: string) => Promise<Result>,
): Promise<Result> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Cannot copy the picked file: ${copy.copyError}`);
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    return await readPath(path);
  } finally {
    await unlink(path);
  }
}

/** Each file has a directory of its own, so that equal names cannot collide. */
async function createOutgoingFile(
  directory: string,
  name: string,
  mimeType: string,
): Promise<OutgoingFile> {
  const path = `${directory}/${name}`;
  await mkdir(directory);
  await writeFile(path, '');
  return {
    appendBytes: (bytes) => appendFile(path, fromUint8Array(bytes), 'base64'),
    async deliver() {
      const url = `file://${encodeURI(directory)}/${encodeURIComponent(name)}`;
      const { dismissedAction } = await Share.open({ url, type: mimeType, failOnCancel: false });
      // Android also reports a dismissal for some receivers that go on to read the file.
      if (dismissedAction && Platform.OS === 'ios') await deleteDirectory(directory);
    },
    discard: () => deleteDirectory(directory),
  };
}

async function deleteDirectory(directory: string): Promise<void> {
  if (await exists(directory)) await unlink(directory);
}
