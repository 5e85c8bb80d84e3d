import { email, name, phone } from '@food-basket/api';
import { oneLine } from '../cells/cell.ts';
import { date } from '../cells/dates.ts';
import { digits, oneOfWords, orNothing, text, vocabulary, yesOrNo } from '../cells/words.ts';
import type { Importer } from '../importer.ts';
import { planPeople } from './plan.ts';
import type { PeopleChanges } from './store.ts';
import type { StoredPerson } from './stored.ts';

export interface PersonValues {
  email: string;
  name: string;
  role: StoredPerson['role'];
  pickup_point: string;
  phone: string;
  plan: string;
  start_date: string;
  active: boolean;
  first_name: string;
  last_name: string;
}

/** Mail programs copy an address as `Name <address>` or as a link. */
const bareAddress = (cell: string) => oneLine(cell).replace(/^[^<>@]*<([^<>]+)>$|^mailto:/i, '$1');

export const peopleImporter: Importer<PersonValues, PeopleChanges> = {
  headers: vocabulary<keyof PersonValues>({
    email: 'mail email-address correo correo-electronico courriel email-adresse',
    name: 'full-name display-name nombre nom',
    role: 'rol rolle',
    pickup_point: 'pickup punto-de-recogida point-de-retrait abholort abholstelle',
    phone: 'phone-number telephone tel mobile telefono telefon',
    plan: 'basket-plan',
    start_date: 'start starts fecha-de-inicio date-de-debut startdatum beginn',
    active: 'activo actif aktiv',
    first_name: 'given-name forename prenom vorname',
    last_name: 'surname family-name apellido apellidos nom-de-famille nachname',
  }),
  readers: {
    email: text(email, bareAddress),
    name: text(name),
    role: oneOfWords(
      {
        member: 'members socio socia miembro membre adherent adherente mitglied',
        trade: 'trade-client chef hospitality hosteleria professionnel gastronomie',
        staff: 'personal equipe team',
      },
      'member or trade',
    ),
    pickup_point: orNothing(text(name)),
    phone: orNothing(digits(phone)),
    plan: orNothing(text(name)),
    start_date: orNothing(date),
    active: yesOrNo,
    first_name: text(name),
    last_name: text(name),
  },
  missing(has) {
    if (has('email')) return [];
    return has('name') || has('last_name') ? ['email'] : ['email', 'name'];
  },
  plan: planPeople,
};
