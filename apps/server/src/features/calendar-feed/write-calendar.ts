import { addDays, dateOf, type Language } from '@food-basket/rules';
import ical, { ICalEventTransparency } from 'ical-generator';
import type { Context } from '../../context.ts';
import { createTranslator } from '../../texts/translator.ts';
import { toWallTime } from '../../time.ts';

const DAYS_KEPT = 60;
const REFRESH_SECONDS = 6 * 3600;

const translatorFor = createTranslator({
  en: { pickup: 'Pick up your basket', closes: 'Closes for changes: {{date, day}}, {{time}}' },
  es: { pickup: 'Recoge tu cesta', closes: 'Cierre de cambios: {{date, day}}, {{time}}' },
  fr: {
    pickup: 'Retrait de votre panier',
    closes: 'Fin des modifications : {{date, day}}, {{time}}',
  },
  de: { pickup: 'Korb abholen', closes: 'Änderungsschluss: {{date, day}}, {{time}}' },
});

/** A member's pickups as all-day events, which no time zone can move to another day. */
export async function writeCalendar(
  { tx, today, now, settings }: Context,
  { member_id, language }: { member_id: string; language: Language },
): Promise<string> {
  const t = translatorFor(language);
  const baskets = await tx
    .selectFrom('basket')
    .leftJoin('pickup_point as point', 'point.id', 'pickup_point_id')
    .select(['basket.id', 'delivery_date', 'edit_cutoff', 'name', 'address', 'opening_hours'])
    .where('member_id', '=', member_id)
    .where('delivery_date', '>=', addDays(today, -DAYS_KEPT))
    .where('status', '!=', 'cancelled')
    .orderBy('delivery_date')
    .execute();
  return ical({
    // The library escapes an event's texts, but not the calendar's name.
    name: settings.name.replace(/\s+/g, ' '),
    prodId: { company: 'Food Basket', product: 'Pickups', language: language.toUpperCase() },
    ttl: REFRESH_SECONDS,
    events: baskets.map((basket) => {
      const cutoff = toWallTime(basket.edit_cutoff, settings.time_zone);
      const closes = t('closes', { date: dateOf(cutoff), time: cutoff.slice(11) });
      return {
        id: basket.id,
        stamp: new Date(now),
        allDay: true,
        start: new Date(basket.delivery_date),
        end: new Date(addDays(basket.delivery_date, 1)),
        transparency: ICalEventTransparency.TRANSPARENT,
        summary: `${t('pickup')} · ${settings.name}`,
        location: [basket.name, basket.address].filter(Boolean).join(', ') || null,
        description: [basket.opening_hours, closes].filter(Boolean).join('\n'),
      };
    }),
  }).toString();
}
