import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function InlineView({ file: { uri, name } }) {
  return (
    <WebView
      aria-label={name}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
    />
  );
}

/** Shows a downloaded PDF or picture, given as a `LocalFile`. */
export const fileViewer = {
  /** Null on Android, whose web view cannot show a PDF: call `openInOtherApp` there. */
  InlineView: Platform.OS === 'ios' ? InlineView : null,

  openInOtherApp: ({ uri, mimeType }) =>
    startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }),
};
