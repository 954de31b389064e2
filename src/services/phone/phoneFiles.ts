import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { strToU8 } from 'fflate';
import { Platform } from 'react-native';
import * as fs from 'react-native-fs';
import Share from 'react-native-share';
import type { Files } from '../files/files';
import { COPY_FOLDER, pickFiles } from './pickFiles';

const OUTGOING = 'outgoing';
const folder = `${fs.CachesDirectoryPath}/${OUTGOING}`;

async function remove(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export const phoneFiles: Files = {
  async create(name) {
    const path = `${folder}/${name}`;
    await fs.mkdir(folder);
    // Writing alone does not shorten an older file on every Android.
    await remove(path);
    await fs.writeFile(path, '');
    return {
      name,
      append(data) {
        // react-native-fs would encode text a character at a time.
        const bytes = typeof data === 'string' ? strToU8(data) : data;
        return fs.appendFile(path, toBase64(bytes), 'base64');
      },
      remove: () => remove(path),
    };
  },

  async share(files) {
    const urls = files.map(({ name }) => encodeURI(`file://${folder}/${name}`));
    // Android offers fewer apps for a list, even a list of one.
    const content = urls.length === 1 ? { url: urls[0] } : { urls };
    return (await Share.open({ ...content, failOnCancel: false })).success;
  },

  async clearCache() {
    const entries = await fs.readDir(fs.CachesDirectoryPath);
    const ours = entries.filter(({ name }) => name === OUTGOING || COPY_FOLDER.test(name));
    await Promise.all(ours.map(({ path }) => remove(path)));
  },

  pick: pickFiles,

  async readFont(name) {
    return fromBase64(
      Platform.OS === 'ios'
        ? await fs.readFile(`${fs.MainBundlePath}/${name}.ttf`, 'base64')
        : await fs.readFileAssets(`fonts/${name}.ttf`, 'base64'),
    );
  },
};
