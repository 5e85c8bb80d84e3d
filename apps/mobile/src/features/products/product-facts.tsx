import type { Product } from '@food-basket/api';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTexts } from './texts';

/** Shown wherever a product can be bought, so that nobody has to open it to find out. */
export function Allergens({ allergens }: Pick<Product, 'allergens'>) {
  const t = useTexts();
  if (allergens.length === 0) return null;
  return (
    <Text variant="caption" color="carrotInk">
      {t('contains', { allergens: allergens.map((allergen) => t(allergen)).join(', ') })}
    </Text>
  );
}

type Facts = Pick<Product, 'allergens'> & Partial<Pick<Product, 'description' | 'origin'>>;

export function ProductFacts({ product: { description, origin, allergens } }: { product: Facts }) {
  const t = useTexts();
  return (
    <Column gap="sm">
      {description ? <Text>{description}</Text> : null}
      {origin ? (
        <Text variant="detail" color="muted">
          {t('origin', { origin })}
        </Text>
      ) : null}
      <Allergens allergens={allergens} />
      {allergens.length === 0 && (
        <Text variant="caption" color="muted">
          {t('noAllergens')}
        </Text>
      )}
    </Column>
  );
}
