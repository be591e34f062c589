import { captureRef } from 'react-native-view-shot';

function downloadFile(uri, fileName) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

// A download stands in for the share sheet. The browser adds a missing file extension.
export const sharing = {
  shareFile: async ({ uri }) => downloadFile(uri, 'hashmark'),
  shareText: async ({ fileName, mimeType, text }) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName),
};

export const viewCapture = {
  captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
};
