import {useServices} from '../../../shared/services';

/** Returns a function that opens the share sheet with a CSV file. */
export function useShareCsv() {
  const {sharing} = useServices();
  return (baseName: string, content: ArrayBuffer) =>
    sharing.shareFile({
      name: `truebite-${baseName}.csv`,
      mimeType: 'text/csv',
      content,
    });
}
