import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useBudgetForm } from '../../components/budgetForm';
import { SyncNotices } from '../../components/SyncNotices';
import { Disclaimer, IconButton, Screen, SegmentedControl, TabHeader } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { calculateResults } from '../../lib/money';
import { SchemesTool } from '../Schemes/SchemesTool';
import { CALCULATORS } from './calculators';
import { InvalidEntryNotice } from './InvalidEntryNotice';
import { KeyboardToolbar } from './KeyboardToolbar';
import { InlineHero, PinnedHero, usePinnedHero } from './PinnedHero';
import { SaveScenarioButton } from './Scenarios/SaveScenarioButton';
import { SaveScenarioSheet } from './Scenarios/SaveScenarioSheet';
import { ScenariosSheet } from './Scenarios/ScenariosSheet';
import { SharePdfButton } from './SharePdfButton';

const TOOL_NAMES = [...Object.keys(CALCULATORS), 'schemes'];
const NO_RESULTS = { costs: null, stress: null, affordability: null };

const isMoneyMutation = ({ entity }) => entity === 'budget' || entity === 'scenario';

/** Any invalid entry blanks every result, since all tools read and save the one budget. */
function useResults({ budget, rules, isValid }) {
  return useMemo(
    () => (isValid ? calculateResults(budget, rules) : NO_RESULTS),
    [budget, rules, isValid],
  );
}

export function MoneyScreen({ navigation, route }) {
  const { t } = useTranslation('money');
  const form = useBudgetForm({ isEntryRetained: true });
  const results = useResults(form);
  const scrollRef = useRef(null);
  const pinning = usePinnedHero();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [openSheet, setOpenSheet] = useState(null);

  const tool = TOOL_NAMES.find((name) => name === route.params?.tool) ?? 'costs';
  const calculator = CALCULATORS[tool];
  const closeSheet = () => setOpenSheet(null);

  // Other screens also choose a tool, by navigating here with new parameters.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [route.params]);

  function selectTool(nextTool) {
    Keyboard.dismiss();
    navigation.setParams({ tool: nextTool });
  }

  function handleScenarioOpened(scenario) {
    form.clearInvalidEntries();
    selectTool(scenario.tool);
  }

  const toolProps = { form, results, onSelectTool: selectTool };
  const saveProps = {
    disabled: !results[calculator?.resultName],
    onPress: () => setOpenSheet('save'),
  };

  return (
    <Screen
      ref={scrollRef}
      onScroll={pinning.handleScroll}
      header={
        calculator &&
        pinning.isPinned && (
          <PinnedHero>
            <calculator.Hero {...toolProps} isCompact />
          </PinnedHero>
        )
      }
      footer={calculator && isKeyboardVisible && !openSheet && <KeyboardToolbar {...saveProps} />}
    >
      <TabHeader title={t('title')} style={styles.header}>
        <IconButton
          icon="bookmarks-outline"
          label={t('scenarios.title')}
          onPress={() => setOpenSheet('list')}
        />
      </TabHeader>
      <SegmentedControl
        options={TOOL_NAMES.map((value) => ({ value, label: t(`tools.${value}`) }))}
        value={tool}
        onChange={selectTool}
      />
      <SyncNotices filter={isMoneyMutation} />
      {calculator ? (
        <>
          <InlineHero isHidden={pinning.isPinned} onLayout={pinning.handleHeroLayout}>
            <calculator.Hero {...toolProps} />
          </InlineHero>
          <InvalidEntryNotice form={form} tool={tool} onSelectTool={selectTool} />
          <calculator.Body {...toolProps} />
          <SaveScenarioButton {...saveProps} />
          {calculator.isShareable && <SharePdfButton {...toolProps} />}
          <Disclaimer />
        </>
      ) : (
        <SchemesTool />
      )}
      {openSheet === 'list' && (
        <ScenariosSheet
          {...toolProps}
          tool={tool}
          canSave={!saveProps.disabled}
          onOpened={handleScenarioOpened}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'save' && !saveProps.disabled && (
        <SaveScenarioSheet {...toolProps} tool={tool} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The header scrolls with the content, which already has the screen margin.
  header: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm },
});
