import type { HarvestLine } from '@food-basket/api/staff';
import type { Sheet } from '@food-basket/sheets';
import type { ComponentType } from 'react';
import type { Arranged } from './arrange.ts';
import { BoxLabels } from './box-labels.tsx';
import { basketsSheet, boxesSheet, harvestSheet, ordersSheet } from './exports.ts';
import { HarvestReport } from './harvest-report.tsx';
import { OrderSlips } from './order-slips.tsx';
import { PackingSheets } from './packing-sheets.tsx';
import { SignOffSheets } from './sign-off-sheets.tsx';

export interface ReportProps {
  day: Arranged;
  onShortage: (product: HarvestLine) => void;
}

export interface Report {
  id: string;
  label: string;
  View: ComponentType<ReportProps>;
  toSheet: (day: Arranged) => Sheet;
  /** What it is empty without. */
  needs?: 'baskets' | 'orders';
}

export const HARVEST: Report = {
  id: 'harvest',
  label: 'Harvest',
  View: HarvestReport,
  toSheet: harvestSheet,
};

export const REPORTS: Report[] = [
  HARVEST,
  {
    id: 'sheets',
    label: 'Packing sheets',
    View: PackingSheets,
    toSheet: basketsSheet,
    needs: 'baskets',
  },
  { id: 'slips', label: 'Order slips', View: OrderSlips, toSheet: ordersSheet, needs: 'orders' },
  { id: 'sign-off', label: 'Sign-off', View: SignOffSheets, toSheet: boxesSheet },
  { id: 'labels', label: 'Labels', View: BoxLabels, toSheet: boxesSheet },
];
