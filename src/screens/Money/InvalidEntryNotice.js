import { useTranslation } from 'react-i18next';

import { Notice, Touchable } from '../../components/ui';
import { CALCULATORS } from './calculators';

const showsField = (tool, name) => CALCULATORS[tool].fieldNames.includes(name);

/** Leads to an invalid entry that blanks the result from another tool. */
export function InvalidEntryNotice({ form, tool, onSelectTool }) {
  const { t } = useTranslation('money');
  const entry = form.invalidEntries.find(({ name }) => !showsField(tool, name));
  if (!entry) return null;
  const entryTool = Object.keys(CALCULATORS).find((name) => showsField(name, entry.name));
  const title = t('checkInTool', {
    subject: t(`fields.${entry.name}.subject`),
    tool: t(`tools.${entryTool}`),
  });
  return (
    <Touchable onPress={() => onSelectTool(entryTool)}>
      <Notice tone="warning" icon="arrow-forward-circle" title={title} message={entry.message} />
    </Touchable>
  );
}
