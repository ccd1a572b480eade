/** For each state of a trip, the states that may follow it. */
const NEXT = {
  planning: ['calibrating', 'ended'],
  calibrating: ['planning', 'driving', 'ended'],
  driving: ['onBreak', 'ended'],
  onBreak: ['driving', 'ended'],
  ended: [],
};

/** `wanted` if the trip may go there from `state`; otherwise it stays. */
export const nextState = (state, wanted) => (NEXT[state].includes(wanted) ? wanted : state);
