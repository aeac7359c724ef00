import type {
  SharingService,
  TextFile,
} from '../../../src/shared/services/sharing.service';

const downloadFile = async ({name, mimeType, content}: TextFile) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};

/** A download stands in for the share sheet. */
export const sharingService: SharingService = {
  shareFile: downloadFile,
  shareText: content =>
    downloadFile({name: 'guiara.txt', mimeType: 'text/plain', content}),
};
