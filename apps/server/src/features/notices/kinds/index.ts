import { actingForNotices } from './acting-for.ts';
import { billingNotices } from './billing.ts';
import { orderNotices } from './orders.ts';
import { pickupPointNotices } from './pickup-points.ts';
import { planNotices } from './plans.ts';
import { repeatNotices } from './repeats.ts';
import { shortageNotices } from './shortages.ts';
import { standingOrderNotices } from './standing-orders.ts';

/** Stored notices name their kind, so a released kind keeps its name and its parameters. */
export const noticeKinds = {
  ...actingForNotices,
  ...orderNotices,
  ...shortageNotices,
  ...standingOrderNotices,
  ...repeatNotices,
  ...pickupPointNotices,
  ...planNotices,
  ...billingNotices,
};

type Kinds = typeof noticeKinds;

export type NoticeContent = {
  [Kind in keyof Kinds]: { kind: Kind; params: NonNullable<Kinds[Kind]['params']> };
}[keyof Kinds];
