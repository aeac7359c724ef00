import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {SharingService} from '../shared/services/sharing.service';
import {toFileUri} from './fileUri';

export const sharingService: SharingService = {
  shareFile: async ({name, mimeType, content}) => {
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, content, 'utf8');
    await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
  shareText: async message => {
    await Share.open({message, failOnCancel: false});
  },
};
