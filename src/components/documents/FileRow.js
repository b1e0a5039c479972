import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FILE_TYPES, formatFileSize } from '../../lib/documents';
import { Column, IconTile, Row, Text } from '../ui';

/** A file's icon and name. `detail` defaults to its type and size; `children` trail the row. */
export function FileRow({ file, detail, style, children }) {
  const { t } = useTranslation();
  const isPdf = file.mimeType === 'application/pdf';
  return (
    <Row style={style}>
      <IconTile icon={isPdf ? 'document-text' : 'image'} tone={isPdf ? 'danger' : 'accent'} />
      <Column gap="none" style={styles.text}>
        <Text weight="medium" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="small" color="foregroundMuted">
          {detail ?? `${FILE_TYPES[file.mimeType].label} · ${formatFileSize(file.sizeBytes, t)}`}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

// Unlike `flex: 1`, this keeps the text's own width, which sizes a message bubble.
const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });
