import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type {DocumentService} from '../shared/services/documents.service';
import {toFilePath} from './fileUri';

const COPY_FILE_NAME = 'statement.csv';

/** Copies the document to the cache first, because a provider's URI may not be a local file. */
const readDocumentAsBase64 = async (uri: string): Promise<string> => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = toFilePath(copy.localUri);
  try {
    return await readFile(path, 'base64');
  } finally {
    await unlink(path);
  }
};

export const documentService: DocumentService = {
  pickDocument: async () => {
    try {
      // No type filter: providers report CSV files under many MIME types, and the server checks the content.
      const [{uri, name, size}] = await pick();
      return {
        name: name ?? COPY_FILE_NAME,
        byteCount: size,
        readBase64: () => readDocumentAsBase64(uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
