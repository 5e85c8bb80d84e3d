import '@/features/baskets/after-writes';
import { Tabs } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import { useRead } from '@/data/use-read';
import { useNoticeDelivery } from '@/features/notices/use-notice-delivery';
import { useReminders } from '@/features/routines/use-reminders';
import { type Tab, TabBar } from './tab-bar';
import { useTexts } from './texts';

function RoleTabs({ tabs }: { tabs: Tab[] }) {
  useNoticeDelivery();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}>
      {tabs.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}

const useUnread = () => useRead('listNotices').data?.items.filter(({ read_at }) => !read_at).length;

export function MemberTabs() {
  useReminders();
  const t = useTexts();
  const tabs = [
    { name: 'baskets', label: t('baskets'), icon: ShoppingBasket },
    { name: 'recipes', label: t('recipes'), icon: CookingPot },
    { name: 'notices', label: t('notices'), icon: Bell, unread: useUnread() },
    { name: 'profile', label: t('profile'), icon: User },
  ];
  return <RoleTabs tabs={tabs} />;
}

export function TradeTabs() {
  const t = useTexts();
  const tabs = [
    { name: 'pos', label: t('pos'), icon: Store },
    { name: 'orders', label: t('orders'), icon: ReceiptText },
    { name: 'notifications', label: t('notifications'), icon: Bell, unread: useUnread() },
    { name: 'trade-profile', label: t('profile'), icon: User },
  ];
  return <RoleTabs tabs={tabs} />;
}
