import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {Share} from 'react-native';
import FileShare from 'react-native-share';
import type {Sharing} from '../shared/services';

/** Characters that would change the meaning of a path or of a file URL. */
const RESERVED_CHARACTERS = /[/\\:?#%]/g;

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({message: text});
  },

  async shareFile({name, mimeType, content}) {
    const fileName = name.replace(RESERVED_CHARACTERS, '-');
    // The file is left in the cache: on Android the receiving app reads it
    // after `open` has resolved.
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, fromByteArray(new Uint8Array(content)), 'base64');
    await FileShare.open({
      url: encodeURI(`file://${path}`),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
