import type {DocumentService} from '../../../src/shared/services/documents.service';
import {chooseFile} from './chooseFile';

const readAsBase64 = (file: File) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

export const documentService: DocumentService = {
  pickDocument: async () => {
    const file = await chooseFile();
    return (
      file && {
        name: file.name,
        byteCount: file.size,
        readBase64: () => readAsBase64(file),
      }
    );
  },
};
