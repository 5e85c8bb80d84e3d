import type { ImportKind, ImportOptions, ImportPreview } from '@food-basket/api/staff';
import { useLocalStorage } from '@mantine/hooks';

/** The sheet, the columns and the fixed values that the person has chosen. */
export type Choices = Omit<ImportOptions, 'kind'>;

/** A grower sends the same layout every week, so the choices that it needed are kept in this browser. */
export function useEarlierChoices(kind: ImportKind, preview: ImportPreview | undefined) {
  const [byLayout, store] = useLocalStorage<Record<string, Choices>>({
    key: `food-basket:import-${kind}`,
    defaultValue: {},
  });
  const layout = JSON.stringify(preview?.columns.map(({ header }) => header) ?? []);
  return {
    earlier: byLayout[layout],
    remember({ sheet: _, ...choices }: Choices) {
      if (Object.keys(choices).length > 0) store({ ...byLayout, [layout]: choices });
    },
  };
}
