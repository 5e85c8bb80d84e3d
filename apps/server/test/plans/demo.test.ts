import { expect, test } from 'vitest';
import { DEMO_SIGN_INS } from '../../src/demo/people.ts';
import { generateAllBaskets } from '../../src/features/plans/generate.ts';
import { startCoop } from '../kit/index.ts';
import { basketsOf } from '../kit/plans.ts';

// The last two have the fewest weeks ahead, in a month of five deliveries and one of four.
test.for(['2026-10-31', '2026-12-17', '2026-12-20'])(
  'on %s the demo member has every kind of basket, just as the plans would make them',
  async (today, { onTestFinished }) => {
    const coop = await startCoop({ demo: 'small', now: `${today}T10:00` });
    onTestFinished(coop.close);
    const member = await coop.actAs(DEMO_SIGN_INS.member);
    const baskets = await basketsOf(member);
    expect(new Set(baskets.map((basket) => basket.status))).toEqual(
      new Set(['delivered', 'editable', 'cancellable', 'cancelled']),
    );
    expect(baskets.some((basket) => basket.is_free && basket.status === 'cancellable')).toBe(true);
    await generateAllBaskets(coop.services);
    expect(await basketsOf(member)).toEqual(baskets);
  },
);
