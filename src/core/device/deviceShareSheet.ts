import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { ShareSheet } from '../services';
import { writeNativeFile } from './nativeFiles';

export const deviceShareSheet: ShareSheet = {
  async shareFile({ name, mimeType, bytes }) {
    // On Android the share library's FileProvider covers no other directory of the app.
    const filePath = `${CachesDirectoryPath}/${name}`;
    await writeNativeFile(filePath, bytes);
    await Share.open({ url: `file://${encodeURI(filePath)}`, type: mimeType, failOnCancel: false });
    return filePath;
  },
};
