import { useState } from 'react';

/**
 * Leads with the result when the tool opens with one, and otherwise with the inputs. The order is
 * fixed while mounted, and a leading result stays when blank, so that typing never moves a field.
 */
export function ResultAndInputs({ hasResult, result, inputs }) {
  const [isResultFirst] = useState(hasResult);
  return (
    <>
      {isResultFirst && result}
      {inputs}
      {!isResultFirst && hasResult && result}
    </>
  );
}
