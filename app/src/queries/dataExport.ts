import { api } from '../services/api';
import { saveJson } from '../services/saveFile';
import { useWrite, type Write } from './useWrite';

const FILE_NAME = 'couple-verdict-data.json';

/** No query, so that the device's cache never holds it. */
export function useDownloadData(): Write<void, unknown> {
  return useWrite({
    allowGuest: true,
    send: async () => saveJson(FILE_NAME, JSON.stringify(await api('GET /me/export'), null, 2)),
  });
}
