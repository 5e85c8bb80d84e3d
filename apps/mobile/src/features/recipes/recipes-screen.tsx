import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { startTransition, useEffect, useState } from 'react';
import { useOffline } from '@/data/call';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { useTexts as useTabTexts } from '@/navigation/texts';
import { Card } from '@/ui/card';
import { SearchField } from '@/ui/field';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { MenuRow } from '@/ui/menu-row';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Heading } from '@/ui/text';
import { space } from '@/ui/theme';
import { recipeCache } from './recipe-cache';
import { RecipeCard } from './recipe-card';
import { useRecipeSource } from './recipe-source';
import { useTexts } from './texts';

const DEBOUNCE_MS = 300;

export function RecipesScreen() {
  const t = useTexts();
  const read = useRecipeSource();
  const offline = useOffline();
  const viewed = recipeCache.useValue();
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setQuery(typed.trim())), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const showsRecent = offline && !query;
  const header = showsRecent ? <Heading>{t('recent')}</Heading> : <CookInvitation />;

  return (
    <Screen title={useTabTexts()('recipes')} read={read}>
      <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <SearchField label={t('search')} value={typed} onChangeText={setTyped} />
      </Column>
      <Loaded read={read}>
        {(source) => (
          <List
            topWhen={query}
            data={showsRecent ? viewed.filter(({ id }) => source.get(id)) : source.search(query)}
            onRefresh={read.refresh}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <RecipeCard recipe={item} />}
            ListHeaderComponent={
              query ? undefined : <Column style={{ paddingBottom: space.md }}>{header}</Column>
            }
            ListEmptyComponent={
              <Empty
                picture="magnifying-glass-tilted-left"
                title={t('none')}
                detail={t(showsRecent ? 'noneRecent' : 'noneHint')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

/** Leads to the basket that missing ingredients can still be added to, or else to the one that is coming. */
function CookInvitation() {
  const t = useTexts();
  const { day } = useFormats();
  const baskets = useRead('listBaskets').data?.items ?? [];
  const next =
    baskets.find(({ status }) => status === 'editable') ??
    baskets.find(({ status }) => status === 'delivered');
  if (!next) return null;
  return (
    <Card ground="paleLeaf" border="paleLeaf" style={{ paddingVertical: space.md }}>
      <MenuRow
        icon={ShoppingBasket}
        label={t('cook')}
        detail={t('cookHint', { date: day(next.delivery_date) })}
        onPress={() => router.push(`/cook/${next.id}`)}
      />
    </Card>
  );
}
