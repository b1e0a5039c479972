import { Fragment } from 'react';

import { Column, Divider } from '../../../components/ui';

export function ScenarioList({ scenarios, renderRow }) {
  return (
    <Column gap="none">
      {scenarios.map((scenario, index) => (
        <Fragment key={scenario.key}>
          {index > 0 && <Divider />}
          {renderRow(scenario)}
        </Fragment>
      ))}
    </Column>
  );
}
