export type SheetValue = string | number | boolean | null;

export interface SheetColumn {
  header: string;
  /** `money` is in cents, `date` is YYYY-MM-DD and `time` is wall time, YYYY-MM-DDTHH:mm. */
  kind?: 'money' | 'date' | 'time' | undefined;
}

/** What an export holds, before it has a format. */
export interface Sheet {
  columns: SheetColumn[];
  rows: SheetValue[][];
}

export const yesOrNo = (value: boolean) => (value ? 'yes' : 'no');
