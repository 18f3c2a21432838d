import { useEffect, useState } from 'react';

/** Returns each new `value` one commit later, so that a cheap response to a tap is shown first. */
export function useNextCommitValue<Value>(value: Value): Value {
  const [committedValue, setCommittedValue] = useState(value);
  useEffect(() => setCommittedValue(value), [value]);
  return committedValue;
}
