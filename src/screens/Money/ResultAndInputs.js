import { useState } from 'react';

import { Deferred } from './Deferred';

/**
 * Leads with the result when the tool opens with one, and otherwise with the inputs. The order is
 * fixed while mounted, and a leading result stays when blank, so that typing never moves a field.
 */
export function ResultAndInputs({ hasResult, result, inputs }) {
  const [isResultFirst] = useState(hasResult);
  return (
    <>
      <Deferred>{isResultFirst && result}</Deferred>
      {inputs}
      <Deferred>{!isResultFirst && hasResult && result}</Deferred>
    </>
  );
}
