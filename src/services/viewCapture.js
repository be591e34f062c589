import { captureRef } from 'react-native-view-shot';

export const viewCapture = {
  // Resolves to the URI of a temporary PNG file.
  captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'tmpfile' }),
};
