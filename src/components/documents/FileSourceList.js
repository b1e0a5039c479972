import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FILE_TYPES, formatFileSize, inspectFile, SIGNATURE_BYTE_COUNT } from '../../lib/documents';
import { useServices } from '../../services/ServicesContext';
import { Column, Divider, ListItem, Notice } from '../ui';

const SOURCE_ICONS = {
  files: 'folder-open-outline',
  library: 'images-outline',
  camera: 'camera-outline',
};

/** Resolves to `{file}`, to `{problem}` with any refused `file`, or to `{}` when cancelled. */
async function pickFile(source, { files, pickers }) {
  const { status, file } = await (source === 'files'
    ? pickers.pickDocument(Object.keys(FILE_TYPES))
    : pickers.pickImage(source));
  if (status === 'denied') return { problem: 'cameraDenied' };
  if (status === 'cancelled') return {};
  const sizeBytes = await files.getSizeBytes(file.uri);
  const leadingBytes = await files.readLeadingBytes(file.uri, SIGNATURE_BYTE_COUNT);
  const { mimeType, problem } = inspectFile({ sizeBytes, leadingBytes });
  return { file: { ...file, mimeType, sizeBytes }, problem };
}

function RefusalNotice({ refusal: { problem, file } }) {
  const { t } = useTranslation('documents');
  const { links } = useServices();
  const values = file && { name: file.name, size: formatFileSize(file.sizeBytes, t) };
  const settingsAction = { title: t('common:actions.openSettings'), onPress: links.openSettings };
  return (
    <Notice
      tone="danger"
      message={t(`problems.${problem}`, values)}
      actions={problem === 'cameraDenied' ? [settingsAction] : []}
    />
  );
}

/**
 * The places a new file can come from. `onPick` receives only an acceptable file, as a `LocalFile`
 * with `sizeBytes`. `children` are further rows.
 */
export function FileSourceList({ isJourneyFull, onPick, children }) {
  const { t } = useTranslation('documents');
  const services = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [refusal, setRefusal] = useState(null);

  async function selectSource(source) {
    setIsPicking(true);
    setRefusal(null);
    try {
      const result = await pickFile(source, services);
      if (result.problem) setRefusal(result);
      else if (result.file) await onPick(result.file);
    } catch {
      setRefusal({ problem: 'unreadable' });
    }
    setIsPicking(false);
  }

  const sources = isJourneyFull ? [] : Object.entries(SOURCE_ICONS);
  return (
    <>
      {isJourneyFull && <Notice tone="warning" message={t('problems.full')} />}
      {refusal && <RefusalNotice refusal={refusal} />}
      <Column gap="none">
        {sources.map(([source, icon], index) => (
          <Fragment key={source}>
            {index > 0 && <Divider />}
            <ListItem
              icon={icon}
              title={t(`sources.${source}`)}
              disabled={isPicking}
              onPress={() => selectSource(source)}
            />
          </Fragment>
        ))}
        {children}
      </Column>
    </>
  );
}
