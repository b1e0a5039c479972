import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useBudgetForm } from '../../components/budgetForm';
import { Disclaimer, Screen } from '../../components/ui';
import { calculateResults } from '../../lib/money';
import { SchemesTool } from '../Schemes/SchemesTool';
import { CALCULATORS, TOOL_NAMES } from './calculators';
import { InvalidEntryNotice } from './InvalidEntryNotice';
import { KeyboardToolbar } from './KeyboardToolbar';
import { MoneyHeader } from './MoneyHeader';
import { InlineHero, PinnedHero, usePinnedHero } from './PinnedHero';
import { SaveScenarioButton } from './Scenarios/SaveScenarioButton';
import { SaveScenarioSheet } from './Scenarios/SaveScenarioSheet';
import { ScenariosSheet } from './Scenarios/ScenariosSheet';
import { SharePdfButton } from './SharePdfButton';

const NO_RESULTS = { costs: null, stress: null, affordability: null };

/** Any invalid entry blanks every result, since all tools read and save the one budget. */
function useResults({ budget, rules, isValid }) {
  return useMemo(
    () => (isValid ? calculateResults(budget, rules) : NO_RESULTS),
    [budget, rules, isValid],
  );
}

export function MoneyScreen({ navigation, route }) {
  const form = useBudgetForm({ isEntryRetained: true });
  const results = useResults(form);
  const scrollRef = useRef(null);
  const pinning = usePinnedHero();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [openSheet, setOpenSheet] = useState(null);

  const tool = TOOL_NAMES.find((name) => name === route.params?.tool) ?? 'costs';
  const calculator = CALCULATORS[tool];
  const openScenarios = useCallback(() => setOpenSheet('list'), []);
  const closeSheet = () => setOpenSheet(null);

  // Other screens also choose a tool, by navigating here with new parameters.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [route.params]);

  const selectTool = useCallback(
    (nextTool) => {
      Keyboard.dismiss();
      navigation.setParams({ tool: nextTool });
    },
    [navigation],
  );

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
      <MoneyHeader tool={tool} onSelectTool={selectTool} onOpenScenarios={openScenarios} />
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
