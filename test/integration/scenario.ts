import fc from 'fast-check';
import { HOUR_MS } from '../../src/core/domain';
import { type Fault, FAULTS } from './faulty-network';

/** An action that does not apply, such as an answer without a ring, does nothing. */
export type Action = 'none' | 'ok' | 'help' | 'alert' | 'resolve' | 'restart';

export interface Step {
  isOnline: boolean;
  faults: Fault[];
  isMoving: boolean;
  /** The step ends earlier when a new check-in rings. */
  fixCount: number;
  actions: Action[];
}

export interface Scenario {
  clockErrorMs: number;
  steps: Step[];
  ending: 'arrive' | 'cancel';
}

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  isOnline: fc.boolean(),
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 10 }),
  isMoving: fc.constantFrom(false, false, false, true),
  fixCount: fc.integer({ min: 1, max: 9 }),
  actions: fc.array(
    fc.constantFrom<Action>(
      'none',
      'ok',
      'ok',
      'help',
      'alert',
      'resolve',
      'resolve',
      'resolve',
      'resolve',
      'restart',
      'restart',
    ),
    { minLength: 1, maxLength: 2 },
  ),
});

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  clockErrorMs: fc.constantFrom(0, HOUR_MS, -HOUR_MS),
  steps: fc.array(stepArbitrary, { minLength: 6, maxLength: 12 }),
  ending: fc.constantFrom('arrive', 'cancel'),
});
