import Check from 'lucide-react-native/icons/check';
import { useFormats } from '@/data/use-formats';
import { Allergens } from '@/features/products/product-facts';
import { Badge } from '@/ui/badge';
import { Checkbox } from '@/ui/checkbox';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { SourcedIngredient } from './source-ingredients';
import { useTexts } from './texts';

type Props = { ingredient: SourcedIngredient; wanted: boolean; onWant: (wanted: boolean) => void };

export function IngredientRow({
  ingredient: { name, measure, inBasket, offer },
  wanted,
  onWant,
}: Props) {
  const t = useTexts();
  const { money } = useFormats();
  return (
    <Column testID={`ingredient-${name}`} gap="xs">
      <Row stack spread>
        <Text bold>{name}</Text>
        <Text color="muted">{measure}</Text>
      </Row>
      {inBasket && <Badge tone="good" icon={Check} label={t('inBasket')} />}
      {offer && (
        <Checkbox checked={wanted} onChange={onWant}>
          <Text variant="detail">
            {[offer.name, offer.unit, money(offer.unit_price_cents)].filter(Boolean).join(' · ')}
          </Text>
          <Allergens allergens={offer.allergens} />
        </Checkbox>
      )}
    </Column>
  );
}
