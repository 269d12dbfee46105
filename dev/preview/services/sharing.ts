import type {Sharing} from '../../../src/shared/services';

/** Desktop browsers have no share sheet: text is copied, files are downloaded. */
export const browserSharing: Sharing = {
  shareText: text => navigator.clipboard.writeText(text),
  async shareFile({name, mimeType, content}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new File([content], name, {type: mimeType}),
    );
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
