const FILL_STYLE = { flex: 1, minHeight: 0, width: '100%', border: 0, objectFit: 'contain' };

function InlineView({ file: { uri, name, mimeType } }) {
  if (mimeType === 'application/pdf') return <iframe title={name} src={uri} style={FILL_STYLE} />;
  return <img alt={name} src={uri} style={FILL_STYLE} />;
}

export const fileViewer = { InlineView };
