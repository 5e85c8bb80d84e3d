import { rankForBasket } from '@food-basket/recipes';
import { useLocalSearchParams } from 'expo-router';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { RecipeCard } from './recipe-card';
import { useRecipeSource } from './recipe-source';
import { useTexts } from './texts';

export function CookScreen() {
  const t = useTexts();
  const { dayTitle } = useFormats();
  const { id } = useLocalSearchParams<{ id: string }>();
  const basket = useRead('getBasket', { params: { id } });
  const recipes = useRecipeSource();

  return (
    <Screen
      back
      title={t('cook')}
      subtitle={basket.data && dayTitle(basket.data.delivery_date)}
      read={basket}
    >
      <Loaded read={basket}>
        {({ lines }) => (
          <Loaded read={recipes}>
            {(source) => (
              <List
                data={rankForBasket(source.search(''), lines)}
                onRefresh={basket.refresh}
                keyExtractor={({ recipe }) => recipe.id}
                renderItem={({ item: { recipe, used } }) => (
                  <RecipeCard
                    recipe={recipe}
                    basketId={id}
                    note={t('uses', {
                      count: used.length,
                      total: lines.length,
                      names: used.map(({ name }) => name).join(', '),
                    })}
                  />
                )}
                ListEmptyComponent={
                  <Empty picture="basket" title={t('none')} detail={t('cookNoneHint')} />
                }
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
